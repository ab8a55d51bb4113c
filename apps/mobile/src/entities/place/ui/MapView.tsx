import { ATTRIBUTION_URL, type MapEvent, type MapScene } from '@qaris/map';
import page from '@qaris/map/page.html';
import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { openURL } from 'expo-linking';
import { useRef, type ReactNode } from 'react';
import { useDevice, type WebViewHandle } from '@/shared/device';
import { currentLanguage, useT } from '@/shared/i18n';
import { useScheme } from '@/shared/theme';
import { Awaiting, Column } from '@/shared/ui';

interface Props extends Omit<MapScene, 'language' | 'scheme' | 'isEditable'> {
  onPin?: (point: MapScene['centre']) => void;
}

/** The bundled map. Its page is an asset, which is read only when this is on screen. */
export function MapView({ onPin, ...view }: Props): ReactNode {
  const t = useT();
  const { WebView } = useDevice();
  const webView = useRef<WebViewHandle>(null);
  const scene: MapScene = {
    ...view,
    language: currentLanguage(),
    scheme: useScheme(),
    isEditable: Boolean(onPin),
  };
  const file = useQuery({
    queryKey: ['map-page'],
    queryFn: async () => (await Asset.fromModule(page).downloadAsync()).localUri,
    staleTime: Infinity,
    networkMode: 'always',
  });

  function receive(text: string): void {
    const event = JSON.parse(text) as MapEvent;
    if (event.type === 'ready') webView.current?.postMessage(JSON.stringify(scene));
    else if (event.type === 'pin') onPin?.(event.point);
    else void openURL(ATTRIBUTION_URL);
  }

  return (
    <Column fills>
      {file.data ? (
        <WebView ref={webView} title={t('place.title')} uri={file.data} onMessage={receive} />
      ) : (
        <Awaiting query={file} />
      )}
    </Column>
  );
}
