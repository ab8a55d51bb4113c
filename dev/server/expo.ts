import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
// The app bundles the map's page, which this import builds.
import '@qaris/map/build';
import type * as LanNetwork from 'lan-network';

const load = createRequire(import.meta.url);
const EXPO_CLI = load.resolve('expo/bin/cli');

const PROJECTS = { browser: '../browser', phone: '../../apps/mobile' };
export type ExpoProject = keyof typeof PROJECTS;

/** Runs Expo's command line on one of the app's two entries, with no account and no network. */
export function runExpo(project: ExpoProject, args: string[], apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(PROJECTS[project], import.meta.url)),
    // A phone needs Expo's own screen, for its QR code.
    stdio: args.includes('--lan') ? 'inherit' : ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      ...(project === 'browser' && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
  });
}

/** This machine as a phone on the same network sees it, found the way that Expo finds it. */
export async function lanAddress(): Promise<string> {
  // The package has no entry for `import`.
  const { lanNetwork } = load('lan-network') as typeof LanNetwork;
  return (await lanNetwork()).address;
}
