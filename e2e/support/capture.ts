/** Screenshots of one screen state in every variant. */
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
export const VARIANTS = ['light', 'dark', 'narrow-pt'] as const;

const NARROW_VIEWPORT = { width: 320, height: 640 };
const PROFILE_URL = '**/api/v1/me';

/** Checks accessibility, and writes screenshots/<variant>/<name>.png for each variant. */
export async function captureVariants(page: Page, name: string): Promise<void> {
  // A page with a `srcdoc` frame, such as a document preview, never reports this state.
  if (page.frames().length === 1) await page.waitForLoadState('networkidle');
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
  await writeScreenshot(page, 'light', name);
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await writeScreenshot(page, 'dark', name);
  await page.emulateMedia({ colorScheme: 'light' });

  const viewport = page.viewportSize();
  if (viewport?.width !== 390) return;
  // Keeps the temporary language out of the demo user's profile.
  await page.route(PROFILE_URL, (route) =>
    route.request().method() === 'PATCH' ? route.abort('internetdisconnected') : route.fallback(),
  );
  await page.setViewportSize(NARROW_VIEWPORT);
  await setLanguage(page, 'pt', 'hidden');
  await writeScreenshot(page, 'narrow-pt', name);
  await page.setViewportSize(viewport);
  await setLanguage(page, 'en', 'visible');
}

async function writeScreenshot(
  page: Page,
  variant: (typeof VARIANTS)[number],
  name: string,
): Promise<void> {
  // Two equal frames in a row mean that sheets and transitions have finished moving.
  let previousFrame = Buffer.alloc(0) as Buffer;
  await expect(async () => {
    const frame = await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`),
      scale: variant === 'light' ? 'device' : 'css',
    });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable, `${name} has stopped changing`).toBe(true);
  }).toPass({ intervals: [250], timeout: 20_000 });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`);
}

/** The app applies its stored language whenever it enters or leaves the foreground. */
async function setLanguage(
  page: Page,
  language: string,
  visibilityState: DocumentVisibilityState,
): Promise<void> {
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
