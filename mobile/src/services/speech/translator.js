import { onTranslateTask } from '@bsky.app/expo-translate-text';

/** Translates with Apple's Translation or ML Kit, on the phone. Rejects where it cannot. */
export async function translate(text, { from, to }) {
  const result = await onTranslateTask({ input: text, sourceLangCode: from, targetLangCode: to });
  return result.translatedTexts;
}
