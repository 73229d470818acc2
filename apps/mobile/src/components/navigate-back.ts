import { router } from 'expo-router';

/** Pops the current route. A route opened by a deep link has no history, and returns to the root. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
