/**
 * Ignores every link from outside the app, because some routes start the microphone. A launch opens
 * Files; a running app stays on its current screen.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (path.startsWith('/')) {
    return path;
  }
  return initial ? '/' : null;
}
