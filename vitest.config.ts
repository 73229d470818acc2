import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,dev,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/mobile/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
