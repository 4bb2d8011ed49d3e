import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import { loadAsync } from 'expo-font';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useColors } from '@/theme';
import { Words } from './primitives';

// The package's own component is three deep, and each one asks whether the font has loaded.
const useHasFont = create(() => false);
// A browser that gives up waiting for the font still uses it when it comes.
Promise.allSettled([loadAsync({ ionicons })]).then(() => useHasFont.setState(true));

/** A decorative Ionicon. `color` is a theme colour's name, or any colour. */
export function Icon({ name, size = 20, color = 'secondaryText', style }) {
  const colors = useColors();
  const hasFont = useHasFont();
  return (
    <Words
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize: size, color: colors[color] ?? color }, style]}
    >
      {hasFont && name in glyphs && String.fromCodePoint(glyphs[name])}
    </Words>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: 'ionicons', userSelect: 'none' } });
