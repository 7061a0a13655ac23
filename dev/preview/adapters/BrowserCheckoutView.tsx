import { useRef, type ReactNode } from 'react';

import type { CheckoutViewProps } from '../../../mobile/src/platform/checkout';

/** A cross-origin frame hides its URL, so the second page load counts as the return. */
export function BrowserCheckoutView({ url, title, onReturn }: CheckoutViewProps): ReactNode {
  const loadCount = useRef(0);

  function countLoad(): void {
    loadCount.current += 1;
    if (loadCount.current > 1) onReturn();
  }

  return <iframe src={url} title={title} onLoad={countLoad} style={{ flex: 1, border: 0 }} />;
}
