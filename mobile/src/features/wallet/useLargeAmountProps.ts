import { useWindowDimensions } from 'react-native';

import { typography, type TextProps } from '../../ui';

/** The average width of a character in a bold amount, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.62;
/** The page margins and a card's padding. */
const HORIZONTAL_INSETS = 64;

/** Returns the `Text` props that show `text` as large as fits on one line. */
export function useLargeAmountProps(text: string): Omit<TextProps, 'children'> {
  const { width } = useWindowDimensions();
  const fittingSize = (width - HORIZONTAL_INSETS) / (text.length * CHARACTER_WIDTH);
  const fontSize = Math.min(typography.display.fontSize, fittingSize);
  return { variant: 'display', allowFontScaling: false, style: { fontSize } };
}
