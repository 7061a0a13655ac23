import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../htmlView';

/** Shows `html` with pinch zoom, and writes nothing to the disk cache. */
export function HtmlView({ html, title }: HtmlViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      originWhitelist={['*']}
      aria-label={title}
      incognito
      style={styles.webView}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
