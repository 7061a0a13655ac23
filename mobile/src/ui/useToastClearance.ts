import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

import { registerFooter } from './toastStore';

/** Unlike `useIsFocused`, this also works outside a navigator, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Keeps toasts above a footer of `footerHeight` while its screen is focused. */
export function useToastClearance(footerHeight: number): void {
  const isFocused = useIsScreenFocused();
  useEffect(
    () => (isFocused && footerHeight > 0 ? registerFooter(footerHeight) : undefined),
    [isFocused, footerHeight],
  );
}
