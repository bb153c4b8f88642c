import { router } from 'expo-router';

/** Shows a tab, closing any screens that lie over the tabs. */
export function openTab(path: '/' | '/star' | '/ask') {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
