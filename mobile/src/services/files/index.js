const platform = () => import('./deviceFiles');

/**
 * Lets the member choose a file. Resolves with null if they cancel, else with
 * `{ name, type, size, formPart, bytes(), text() }`; `formPart` can be appended to a FormData.
 */
export const pickFile = async (options) => (await platform()).pickFile(options);

/** Hands over a string or Uint8Array: a download in a browser, the share sheet on a phone. */
export const saveFile = async ({ name, type, content }) =>
  (await platform()).saveFile({ name: name.replace(/[\\/:]|^\.+/g, '_'), type, content });
