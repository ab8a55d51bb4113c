import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '@/shared/device';

export function NativeWebView({ uri, title, ref, onMessage, onLoad }: WebViewProps): ReactNode {
  const view = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({ postMessage: (text) => view.current?.postMessage(text) }), []);
  const isBundled = uri.startsWith('file:');
  return (
    <WebView<object>
      ref={view}
      aria-label={title}
      source={{ uri }}
      // A card payment passes through the bank's own pages, wherever those are.
      originWhitelist={['*']}
      allowFileAccess={isBundled}
      allowingReadAccessToURL={isBundled ? uri : undefined}
      scrollEnabled={!isBundled}
      bounces={false}
      // The map measures its labels, so the system must not resize them.
      textZoom={isBundled ? 100 : undefined}
      style={isBundled && { backgroundColor: 'transparent' }}
      startInLoadingState
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onLoadEnd={onLoad}
    />
  );
}
