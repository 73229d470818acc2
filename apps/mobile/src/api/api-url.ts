/** Validates the value of `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: unknown, { requiresHttps }: { requiresHttps: boolean }): string {
  const pattern = requiresHttps ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (typeof value !== 'string' || !pattern.test(value.trim())) {
    const expectedForm = requiresHttps
      ? 'an https:// URL in a release build'
      : 'an HTTP or HTTPS URL';
    throw new Error(
      `EXPO_PUBLIC_API_URL must be ${expectedForm}, received ${JSON.stringify(value)}`,
    );
  }
  return value.trim().replace(/\/+$/, '');
}
