import { summarizeWithDeviceModel } from './deviceModel';

// The on-device models read about 4,000 tokens, prompt and answer included.
const MODEL_INPUT_CHARACTERS = 8000;
const PICKER_INPUT_CHARACTERS = 100_000;

function latestWithin(lines, characters) {
  let total = 0;
  const fits = ({ text }) => (total += text.length) <= characters;
  const latest = [...lines].reverse().filter(fits).reverse();
  return latest.length > 0 ? latest : lines.slice(-1);
}

/**
 * Summarizes a chat or a transcript, given as `[{ speaker, text }]`, without leaving the device.
 * `method` says whether a model wrote `text`, or the lists were picked from the words themselves.
 */
export async function summarize(allLines) {
  const lines = allLines.filter(({ text }) => text.trim());
  const describe = (used) => ({ lineCount: used.length, isPartial: used.length < lines.length });

  const forModel = latestWithin(lines, MODEL_INPUT_CHARACTERS);
  const conversation = forModel.map(({ speaker, text }) => `${speaker}: ${text}`).join('\n');
  // A model may decline a topic or a language, and the picked points then serve instead.
  const text = conversation && (await summarizeWithDeviceModel(conversation).catch(() => null));
  if (text) return { method: 'device_model', text, ...describe(forModel) };

  const { pickPoints } = await import('./pickPoints');
  const forPicker = latestWithin(lines, PICKER_INPUT_CHARACTERS);
  return { method: 'picked', ...pickPoints(forPicker), ...describe(forPicker) };
}
