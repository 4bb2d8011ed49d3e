import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';
import { dark, light } from './colors';
import { DESKTOP_FROM } from './metrics';

export { toneColors } from './colors';
export * from './metrics';

// One listener for the app: a list has thousands of styled views.
const useAppearance = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearance.setState({ isDark: colorScheme === 'dark' }),
);

export const useIsDark = () => useAppearance((state) => state.isDark);
export const useColors = () => (useIsDark() ? dark : light);
export const useIsDesktop = () => useWindowDimensions().width >= DESKTOP_FROM;

/** `const useStyles = makeStyles((colors) => ({ … }))` gives styles that follow dark mode. */
export function makeStyles(describe) {
  const lightStyles = StyleSheet.create(describe(light));
  const darkStyles = StyleSheet.create(describe(dark));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
