/** Returns the extension of `path` without its dot. It is always safe to use in another path. */
export function getFileExtension(path: string): string {
  return /\.(\w{1,8})$/.exec(path)?.[1] ?? 'bin';
}
