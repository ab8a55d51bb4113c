import type { Provider, ProviderChanges } from '@qaris/contract';
import { api, useServerSettings, type ServerSettings } from '@/shared/api';

export function useProvider(): ServerSettings<Provider, ProviderChanges> {
  return useServerSettings(
    'provider',
    () => api.getProvider(),
    (body: ProviderChanges) => api.updateProvider({ body }),
  );
}
