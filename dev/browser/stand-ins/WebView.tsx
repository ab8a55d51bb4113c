import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import type { WebViewProps } from '@/shared/device';

/** What react-native-webview gives a page. */
const BRIDGE = `<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>`;

export function WebView({ uri, title, ref, onMessage, onLoad }: WebViewProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [bridgedPage, setBridgedPage] = useState<string>();
  const isBundled = new URL(uri, location.href).origin === location.origin;
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text) => frame.current?.contentWindow?.postMessage(text, '*') }),
    [],
  );

  useEffect(() => {
    if (isBundled)
      void fetch(uri).then(async (page) => setBridgedPage(BRIDGE + (await page.text())));
  }, [isBundled, uri]);

  useEffect(() => {
    const receive = ({ source, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow) onMessage?.(data);
    };
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [onMessage]);

  if (isBundled && !bridgedPage) return null;
  return (
    <iframe
      ref={frame}
      title={title}
      {...(isBundled ? { srcDoc: bridgedPage } : { src: uri })}
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}
