import { parseApiUrl } from './api-url';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/', { requiresHttps: true })).toBe(
    'https://api.example.com',
  );
});

test('accepts HTTP in a development build', () => {
  expect(parseApiUrl('http://localhost:3000', { requiresHttps: false })).toBe(
    'http://localhost:3000',
  );
});

test('rejects HTTP in a release build', () => {
  expect(() => parseApiUrl('http://api.example.com', { requiresHttps: true })).toThrow('https://');
});

test('names the variable when it is unset', () => {
  expect(() => parseApiUrl(undefined, { requiresHttps: false })).toThrow('EXPO_PUBLIC_API_URL');
});
