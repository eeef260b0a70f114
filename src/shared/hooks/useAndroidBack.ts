import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While given a handler, Android's back button calls it instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);
}
