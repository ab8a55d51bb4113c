import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { restoreSession } from '@/entities/session';
import { queryClient, setApiUrl, watchConnection } from '@/shared/api';
import { DeviceContext, type Device } from '@/shared/device';
import { loadSavedStores } from '@/shared/lib/saved-store';
import { FONT_FAMILIES } from '@/shared/theme';
import bold from '../../assets/fonts/IBMPlexSansArabic-Bold.ttf';
import regular from '../../assets/fonts/IBMPlexSansArabic-Regular.ttf';
import semibold from '../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf';

const FONTS = {
  [FONT_FAMILIES.regular]: regular,
  [FONT_FAMILIES.semibold]: semibold,
  [FONT_FAMILIES.bold]: bold,
  ...Ionicons.font,
};

export interface AppProps {
  apiUrl: string;
  device: Device;
}

/** Loads what the first screen needs, and hands every screen its surroundings. */
export function Providers({
  apiUrl,
  device,
  children,
}: AppProps & { children: ReactNode }): ReactNode {
  const [hasFonts, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    setApiUrl(apiUrl);
    void Promise.all([loadSavedStores(), restoreSession(device)]).finally(() =>
      setIsRestored(true),
    );
    return watchConnection(apiUrl);
  }, [apiUrl, device]);

  if (!isRestored || !(hasFonts || fontError)) return null;
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </QueryClientProvider>
    </DeviceContext>
  );
}
