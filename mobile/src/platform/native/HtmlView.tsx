import { useReducer, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../htmlView';

/** Shows `html` with pinch zoom, and writes nothing to the disk cache. */
export function HtmlView({ html, title }: HtmlViewProps): ReactNode {
  // The system can end the web process. `reload()` does not restore an `html` source.
  const [mountCount, remountWebView] = useReducer((count: number) => count + 1, 0);
  return (
    <WebView
      key={mountCount}
      source={{ html }}
      originWhitelist={['*']}
      aria-label={title}
      incognito
      style={styles.webView}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
