import { listen, onDeviceLocaleFor } from './recognizer';

// Engines stop by themselves after a silence or a time limit. Any other error will not pass.
const ROUTINE_ENDINGS = [undefined, 'no-speech', 'speech-timeout', 'interrupted'];
const RESTART_AFTER_MS = 300;

/**
 * Turns this device's microphone into text until the returned function is called. It uses an
 * on-device engine or none: `onUnavailable` says that there is none for `language`.
 */
export function startDictation({ language, onText, onUnavailable }) {
  let stopped = false;
  let stopListening = null;
  let restartTimer = null;
  let unfinished = '';

  function hear({ text, isFinal }) {
    unfinished = isFinal ? '' : text.trim();
    if (text.trim()) onText({ text: text.trim(), isFinal });
  }

  const keepUnfinishedWords = () => hear({ text: unfinished, isFinal: true });

  function listenIn(locale) {
    stopListening = listen({
      locale,
      onText: hear,
      onEnd(errorCode) {
        keepUnfinishedWords();
        if (!ROUTINE_ENDINGS.includes(errorCode)) return onUnavailable();
        restartTimer = setTimeout(() => listenIn(locale), RESTART_AFTER_MS);
      },
    });
  }

  onDeviceLocaleFor(language)
    .catch(() => null)
    .then((locale) => stopped || (locale ? listenIn(locale) : onUnavailable()));

  return () => {
    stopped = true;
    clearTimeout(restartTimer);
    stopListening?.();
    keepUnfinishedWords();
  };
}
