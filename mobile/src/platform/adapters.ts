import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/** Device capabilities. Each entry point passes its own implementations to `<App>`. */
export interface PlatformAdapters {
  /** The text input to use inside a bottom sheet. */
  SheetTextInput: ComponentType<TextInputProps>;
}
