interface PreviewContent {
  pages: readonly { url: string; label: string }[];
  backgroundColor: string;
  textColor: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a zoomable column of page images. An A4 placeholder lets distant pages load lazily. */
export function buildPreviewHtml({ pages, backgroundColor, textColor }: PreviewContent): string {
  const figures = pages.map(({ url, label }) => {
    const caption = pages.length > 1 ? `<p aria-hidden="true">${escapeHtml(label)}</p>` : '';
    return `<img src="${escapeHtml(url)}" alt="${escapeHtml(label)}" loading="lazy">${caption}`;
  });
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=6">
<style>
  body { margin: 0; padding: 16px; background: ${backgroundColor}; color: ${textColor}; font: 12px system-ui, sans-serif; text-align: center; }
  img { display: block; width: 100%; aspect-ratio: auto 210 / 297; border-radius: 4px; box-shadow: 0 1px 4px #0003; }
  p { margin: 8px 0 16px; }
</style>
${figures.join('\n')}`;
}
