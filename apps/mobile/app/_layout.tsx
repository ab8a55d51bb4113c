export { RootLayout as default, CrashScreen as ErrorBoundary } from '@/root/layouts';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
