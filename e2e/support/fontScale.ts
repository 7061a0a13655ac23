/** Simulates the phone's text size setting, which react-native-web does not implement. */
import type { Page } from '@playwright/test';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Scales the text on screen by `fontScale`, up to each text's `maxFontSizeMultiplier`. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.getElementById('font-scale')?.remove();
    document.documentElement.style.fontSize = `${scale * 100}%`;
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
  if (fontScale === 1) return;
  // Components that read `fontScale` mount other elements first.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(addScaledTextRules, fontScale);
}

/** Runs in the page. The limits never reach the DOM, so they are read from React's props. */
function addScaledTextRules(fontScale: number): void {
  const texts = document.querySelectorAll<HTMLElement>(
    '[dir="auto"], [dir="auto"] span, input, textarea',
  );
  const rules = [...texts].map((element, index) => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = fiberEntry?.[1] as ReactFiber | null | undefined;
    let scale = fontScale;
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      scale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier ?? scale);
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = document.createElement('style');
  style.id = 'font-scale';
  style.textContent = rules.join('\n');
  document.head.append(style);
}
