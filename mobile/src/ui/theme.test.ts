import { getButtonColors } from './buttonColors';
import { darkTheme, inverseThemes, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(pairs: [string, string][]) {
  return pairs.filter((pair) => !(getContrast(...pair) >= MIN_TEXT_CONTRAST));
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
  ['light inverse', inverseThemes.light],
  ['dark inverse', inverseThemes.dark],
])('%s theme', (_name, theme) => {
  const { colors, tones } = theme;

  test('every text colour meets WCAG AA on the background and on cards', () => {
    const textColors = [colors.secondaryText, ...Object.values(tones).map((tone) => tone.text)];
    const pairs = textColors.flatMap((text): [string, string][] => [
      [text, colors.background],
      [text, colors.card],
    ]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('secondary text meets WCAG AA on the muted surface', () => {
    expect(getContrast(colors.secondaryText, colors.mutedSurface)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('every tone meets WCAG AA on its tint', () => {
    expect(
      findLowContrastPairs(Object.values(tones).map(({ text, tint }) => [text, tint])),
    ).toEqual([]);
  });

  test.each(['primary', 'muted', 'danger', 'inverse'] as const)(
    'the %s button label meets WCAG AA',
    (variant) => {
      const { content, background } = getButtonColors(theme, variant);
      expect(getContrast(content, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
