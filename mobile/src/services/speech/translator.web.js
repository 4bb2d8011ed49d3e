const translators = new Map();

/** Translates with the browser's built-in, on-device Translator. Rejects where it cannot. */
export async function translate(text, { from, to }) {
  const pair = `${from}:${to}`;
  if (!translators.has(pair)) {
    const created = globalThis.Translator.create({ sourceLanguage: from, targetLanguage: to });
    translators.set(pair, created);
    // The first use of a pair downloads it, which the browser allows only just after a click.
    created.catch(() => translators.delete(pair));
  }
  return (await translators.get(pair)).translate(text);
}
