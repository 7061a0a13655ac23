import type { ReactNode } from 'react';

import type { HtmlViewProps } from '../../../mobile/src/platform/htmlView';

export function BrowserHtmlView({ html, title }: HtmlViewProps): ReactNode {
  return <iframe srcDoc={html} title={title} style={{ flex: 1, border: 0 }} />;
}
