import { parseApiUrl } from '@/api/api-url';

// `npm run dev` sets both variables to the addresses of the servers that it starts.
export const DEVELOPMENT_API_URL = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
  requiresHttps: false,
});
export const STAND_IN_RECORDER_ADDRESS = String(process.env.EXPO_PUBLIC_RECORDER_ADDRESS);
