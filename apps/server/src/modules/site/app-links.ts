import type { Settings } from '../../core/settings';

const APP_ID = 'sa.qaris.app';

/** The files by which each system learns that the app may open this site's listing links. */
export function associationFiles({
  APPLE_TEAM_ID,
  ANDROID_CERT_SHA256,
}: Settings): Record<string, object> {
  const appleApps = APPLE_TEAM_ID
    ? [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/listing/*' }] }]
    : [];
  const android = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };
  return {
    'apple-app-site-association': { applinks: { details: appleApps } },
    'assetlinks.json': ANDROID_CERT_SHA256.length > 0 ? [android] : [],
  };
}
