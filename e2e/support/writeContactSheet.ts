/** Playwright's global teardown: writes screenshots/index.html with every variant side by side. */
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { SCREENSHOT_DIRECTORY } from './capture';
import { VARIANTS } from './variants';

function renderFigure(fileName: string): string {
  const images = VARIANTS.map(({ name }) => `${name}/${fileName}`)
    .filter((source) => existsSync(path.join(SCREENSHOT_DIRECTORY, source)))
    .map((source) => `<a href="${source}"><img src="${source}" alt="${source}"></a>`);
  return `<figure><figcaption>${path.parse(fileName).name}</figcaption>${images.join('')}</figure>`;
}

export default function writeContactSheet(): void {
  const lightDirectory = path.join(SCREENSHOT_DIRECTORY, 'light');
  if (!existsSync(lightDirectory)) return;
  writeFileSync(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html>
<meta charset="utf-8">
<title>Keelway screens</title>
<style>
  body { display: flex; flex-wrap: wrap; background: #e4e7ec; font: 600 14px/2 system-ui }
  figure { margin: 12px }
  img { height: 422px; margin-right: 4px }
</style>
${readdirSync(lightDirectory).sort().map(renderFigure).join('\n')}`,
  );
}
