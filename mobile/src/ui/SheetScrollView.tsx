import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, TextInput, View, type LayoutChangeEvent } from 'react-native';

/** The sheet resizes on every frame of its animation, and locks scrolling until that ends. */
const RESIZE_DEBOUNCE_MS = 150;
/** Room for the input's error message. */
const MARGIN_BELOW_INPUT = 48;

/** Keeps the focused input in view when the keyboard leaves less room than the content needs. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function scrollToFocusedInput(viewportHeight: number): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput() as View | null;
    input?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + MARGIN_BELOW_INPUT - viewportHeight;
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => scrollToFocusedInput(layout.height), RESIZE_DEBOUNCE_MS);
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
