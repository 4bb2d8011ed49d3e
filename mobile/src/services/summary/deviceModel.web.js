const OPTIONS = { type: 'key-points', format: 'plain-text', length: 'medium' };

/** The browser's on-device Summarizer, or null. It never starts a download of the model. */
export async function summarizeWithDeviceModel(conversation) {
  const { Summarizer } = globalThis;
  if ((await Summarizer?.availability(OPTIONS)) !== 'available') return null;
  const summarizer = await Summarizer.create(OPTIONS);
  try {
    return (await summarizer.summarize(conversation)).trim();
  } finally {
    summarizer.destroy();
  }
}
