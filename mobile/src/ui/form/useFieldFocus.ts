import { createContext, type RefObject, useContext, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

export const ScrollToFieldContext = createContext<((frame: View) => void) | null>(null);

/**
 * Gives react-hook-form the focus handle that it calls for the first invalid field.
 * Returns the ref for the field's frame, which that handle scrolls into view.
 */
export function useFieldFocus(
  registerHandle: RefCallBack,
  inputRef?: RefObject<TextInput | null>,
): RefObject<View | null> {
  const scrollToField = useContext(ScrollToFieldContext);
  const frameRef = useRef<View>(null);
  useImperativeHandle(
    registerHandle,
    () => ({
      focus() {
        if (frameRef.current) scrollToField?.(frameRef.current);
        inputRef?.current?.focus();
      },
    }),
    [inputRef, scrollToField],
  );
  return frameRef;
}
