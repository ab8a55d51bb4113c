import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const PROJECTS = { browser: '../browser', phone: '../../apps/mobile' };
export type ExpoProject = keyof typeof PROJECTS;

/** Runs Expo's command line on one of the app's two entries, with no account and no network. */
export function runExpo(project: ExpoProject, args: string[], apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: fileURLToPath(new URL(PROJECTS[project], import.meta.url)),
    // The phone needs Expo's screen, for its QR code.
    stdio: project === 'phone' ? 'inherit' : ['ignore', 'ignore', 'inherit'],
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
