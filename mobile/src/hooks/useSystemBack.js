import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isHeld`, Android's back button calls `onBack`, and an iPhone's back swipe is off. */
export function useSystemBack(isHeld, onBack) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const back = useEffectEvent(onBack);

  useEffect(() => {
    if (!isHeld || !isFocused || Platform.OS === 'web') return;
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => {
      navigation.setOptions({ gestureEnabled: true });
      subscription.remove();
    };
  }, [isHeld, isFocused, navigation]);
}
