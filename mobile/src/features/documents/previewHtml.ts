import type { Theme } from '../../ui';

interface PreviewContent {
  pages: readonly { url: string; label: string }[];
  /** Replaces a page whose image fails to load. */
  failure: { message: string; retryLabel: string };
  colors: Theme['colors'];
}

/** Marks a page as failed when its image does, and loads the image again on Retry. */
const FAILURE_SCRIPT = `
  addEventListener('error', ({ target }) => target.closest?.('figure')?.classList.add('failed'), true);
  addEventListener('click', ({ target }) => {
    const figure = target.closest('button')?.closest('figure');
    if (!figure) return;
    figure.classList.remove('failed');
    const image = figure.querySelector('img');
    image.src = image.getAttribute('src');
  });`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The A4 ratio applies until an image loads, so that lazy loading can skip distant pages. */
function buildStyles(colors: Theme['colors']): string {
  return `
  body { margin: 0; padding: 16px; background: ${colors.mutedSurface}; color: ${colors.secondaryText}; font: 12px system-ui, sans-serif; text-align: center; }
  figure { display: grid; gap: 8px; margin: 0 0 16px; }
  img { width: 100%; aspect-ratio: auto 210 / 297; border-radius: 4px; box-shadow: 0 1px 4px #0003; }
  .failure, .failed img { display: none; }
  .failed .failure { display: block; padding: 32px 24px; border-radius: 12px; background: ${colors.card}; font-size: 15px; line-height: 1.4; }
  p { margin: 0 0 16px; }
  button { min-height: 44px; padding: 0 24px; border: 1px solid; border-radius: 22px; background: none; color: ${colors.text}; font: inherit; font-weight: 600; }`;
}

/** Returns a zoomable column of page images. */
export function buildPreviewHtml({ pages, failure, colors }: PreviewContent): string {
  const figures = pages.map(
    ({ url, label }) => `<figure>
  <img src="${escapeHtml(url)}" alt="${escapeHtml(label)}" loading="lazy">
  <div class="failure"><p>${escapeHtml(failure.message)}</p><button>${escapeHtml(failure.retryLabel)}</button></div>
  ${pages.length > 1 ? `<figcaption>${escapeHtml(label)}</figcaption>` : ''}
</figure>`,
  );
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<style>${buildStyles(colors)}</style>
<script>${FAILURE_SCRIPT}</script>
${figures.join('\n')}`;
}
