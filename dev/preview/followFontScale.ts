import { Dimensions } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Reports the page's root font size as `fontScale`, which react-native-web fixes at 1. */
export function followFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}
