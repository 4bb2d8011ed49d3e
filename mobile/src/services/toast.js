import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useToast = create(() => ({ current: null }));
export const dismissToast = () => useToast.setState({ current: null });

/** A passing message. `action` is `{ title, onPress }`. */
export function toast(message, { action } = {}) {
  useToast.setState({ current: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}
