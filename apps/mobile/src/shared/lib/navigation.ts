import { router } from 'expo-router';

/** A screen opened by a link has nothing behind it, and goes Home instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
