import type { ReactNode } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { CheckoutViewProps } from '../checkout';

export function CheckoutView({
  url,
  returnUrl,
  title,
  onReturn,
  onLoadError,
}: CheckoutViewProps): ReactNode {
  // Android skips onShouldStartLoadWithRequest for POST requests, so it would miss a form submission.
  function detectReturn(navigation: WebViewNavigation): void {
    if (navigation.url.startsWith(returnUrl)) onReturn();
  }

  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      incognito
      startInLoadingState
      onNavigationStateChange={detectReturn}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
