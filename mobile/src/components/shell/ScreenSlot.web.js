import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { light } from '@/theme/colors';

// Under any other presentation a covered screen gets `display: none`. A virtual list then measures
// its rows as empty, and loses its place.
export const stackOptions = { headerShown: false, presentation: 'transparentModal' };

/** Hides a covered screen but keeps its layout, and gives its button the focus again on return. */
export function ScreenSlot({ children }) {
  const isFocused = useIsFocused();
  const slot = useRef(null);
  const [isEmpty, setIsEmpty] = useState(false);
  const leftBy = useRef(null);

  useLayoutEffect(() => {
    if (isFocused) return void leftBy.current?.focus({ preventScroll: true });
    const { activeElement } = document;
    const isOwnButton = slot.current.contains(activeElement) && activeElement.matches('button');
    leftBy.current = isOwnButton ? activeElement : null;
  }, [isFocused]);

  // The router draws nothing while a screen's code loads, and takes no fallback of ours.
  useLayoutEffect(() => {
    const element = slot.current;
    const check = () => setIsEmpty(!element.hasChildNodes());
    const observer = new MutationObserver(check);
    observer.observe(element, { childList: true });
    check();
    return () => observer.disconnect();
  }, []);

  return (
    <>
      <View ref={slot} style={[styles.slot, !isFocused && styles.covered]}>
        {children}
      </View>
      {isEmpty && isFocused && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={light.primary}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { flex: 1 }, covered: { visibility: 'hidden' } });
