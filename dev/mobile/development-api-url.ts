import { parseApiUrl } from '@/api/api-url';

/** `npm run dev` sets the variable to the address of the server that it starts. */
export const DEVELOPMENT_API_URL = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
  requiresHttps: false,
});
