import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while `isEnabled`. The handler that was enabled last wins. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  // Subscribing again for a new `onBack` would move this handler ahead of later ones.
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
