/** Screenshots of one screen state in every variant. */
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PREVIEW_URL } from './environment';
import { getSelectedVariants, runInVariant } from './variants';

export const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const PHONE_WIDTH = 390;

export async function waitUntilLoaded(page: Page): Promise<void> {
  // The network is also idle while the bundle is evaluated.
  await expect(page.locator('body')).toHaveText(/\S/, { useInnerText: true });
  // A page with a `srcdoc` frame, such as a document preview, never reports this state.
  if (page.frames().length === 1) await page.waitForLoadState('networkidle');
  await expect(page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
}

export async function captureVariants(page: Page, name: string): Promise<void> {
  await waitUntilLoaded(page);
  await captureCurrentState(page, name);
}

/** Writes screenshots/<variant>/<name>.png for each variant, and checks accessibility. */
export async function captureCurrentState(page: Page, name: string): Promise<void> {
  // A page that has a width of its own, such as the back office, varies only in colour.
  const isPhone = page.viewportSize()?.width === PHONE_WIDTH;
  // A server page or a mail has neither the app's language setting nor its text size.
  const isApp = page.url().startsWith(PREVIEW_URL);
  for (const variant of getSelectedVariants()) {
    if (!isPhone && (variant.viewport || variant.fontScale)) continue;
    if (!isApp && variant.fontScale) continue;
    const language = isApp ? variant.language : undefined;
    await runInVariant(page, { ...variant, language }, async () => {
      await writeScreenshot(page, variant.name, name);
      if (variant.name !== 'light') return;
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    });
  }
}

async function writeScreenshot(page: Page, variantName: string, name: string): Promise<void> {
  await page.evaluate(resetClippedScrolling);
  // Two equal frames in a row mean that sheets and transitions have finished moving.
  let previousFrame = Buffer.alloc(0) as Buffer;
  await expect(async () => {
    const frame = await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`),
      scale: 'css',
    });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable, `${name} has stopped changing`).toBe(true);
  }).toPass({ intervals: [250], timeout: 20_000 });
}

/** A click on a sheet that is still opening scrolls its clipped container, which a phone cannot. */
function resetClippedScrolling(): void {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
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
