import { router } from 'expo-router';

/** A screen opened by a link, a notification or a reload has nothing behind it but Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** After the diary has changed: the screens that led here belonged to the old one. */
export function goHome(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
