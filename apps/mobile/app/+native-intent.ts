/** Opens Files for every external link, because some routes start the microphone when they open. */
export function redirectSystemPath(): string {
  return '/';
}
