/** The conditions under which a screen is pictured. */
import type { Page, ViewportSize } from '@playwright/test';

import { setFontScale } from './fontScale';

export interface Variant {
  name: string;
  colorScheme?: 'dark';
  viewport?: ViewportSize;
  language?: string;
  fontScale?: number;
}

const NARROW_VIEWPORT = { width: 320, height: 640 };
const PROFILE_URL = '**/api/v1/me';
const DEFAULT_NAMES = 'light,dark,narrow-pt';

export const VARIANTS: Variant[] = [
  { name: 'light' },
  { name: 'dark', colorScheme: 'dark' },
  { name: 'narrow-pt', viewport: NARROW_VIEWPORT, language: 'pt' },
  { name: 'narrow-es', viewport: NARROW_VIEWPORT, language: 'es' },
  { name: 'narrow-id', viewport: NARROW_VIEWPORT, language: 'id' },
  { name: 'narrow-zh', viewport: NARROW_VIEWPORT, language: 'zh' },
  { name: 'large-text', fontScale: 2 },
  { name: 'tablet', viewport: { width: 1024, height: 768 } },
];

/** Returns the variants that SCREENSHOT_VARIANTS names, separated by commas. */
export function getSelectedVariants(): Variant[] {
  return (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_NAMES).split(',').map((name) => {
    const variant = VARIANTS.find((candidate) => candidate.name === name);
    if (!variant) throw new Error(`SCREENSHOT_VARIANTS names the unknown variant "${name}"`);
    return variant;
  });
}

/** Runs `action` with `variant` applied to `page`, then restores the page. */
export async function runInVariant(
  page: Page,
  { colorScheme, viewport, language, fontScale }: Variant,
  action: () => Promise<void>,
): Promise<void> {
  const originalViewport = page.viewportSize();
  if (colorScheme) await page.emulateMedia({ colorScheme });
  if (viewport) await page.setViewportSize(viewport);
  if (language) await setLanguage(page, language, 'hidden');
  if (fontScale) await setFontScale(page, fontScale);

  await action();

  if (fontScale) await setFontScale(page, 1);
  if (language) await setLanguage(page, 'en', 'visible');
  if (viewport && originalViewport) await page.setViewportSize(originalViewport);
  if (colorScheme) await page.emulateMedia({ colorScheme: 'light' });
}

/** The app applies its stored language whenever it enters or leaves the foreground. */
async function setLanguage(
  page: Page,
  language: string,
  visibilityState: DocumentVisibilityState,
): Promise<void> {
  // Keeps the temporary language out of the demo user's profile.
  await page.route(PROFILE_URL, (route) =>
    route.request().method() === 'PATCH' ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.evaluate(
    (values) => {
      localStorage.setItem('storage:language', values.language);
      Object.defineProperty(document, 'visibilityState', {
        value: values.visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    { language, visibilityState },
  );
}
