export { CrashScreen as ErrorBoundary, RootLayout as default } from '@/root/layouts';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
