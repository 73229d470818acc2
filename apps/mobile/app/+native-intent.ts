/** Opens Files for every link from another app, because some routes start the microphone. */
export function redirectSystemPath({ path }: { path: string }): string {
  const isExternalLink = !path.startsWith('/');
  return isExternalLink ? '/' : path;
}
