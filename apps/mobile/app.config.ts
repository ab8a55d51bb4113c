import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json what depends on the server's address: the links that open the app. */
export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address.");

  const { hostname } = new URL(String(address));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: hostname, pathPrefix: '/listing/' }],
        },
      ],
    },
  };
}
