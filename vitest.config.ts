import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': resolve(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    include: ['{apps/server,packages,dev,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/mobile/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
