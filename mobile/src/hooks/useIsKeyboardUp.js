import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function onKeyboardChange(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) =>
    Keyboard.addListener(name, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Whether a phone's own keyboard covers part of the screen. A browser never says so. */
export const useIsKeyboardUp = () =>
  useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
