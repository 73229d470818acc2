import { defineConfig } from 'vitest/config';

const PROJECT_OPTIONS = { root: import.meta.dirname, testTimeout: 300_000, hookTimeout: 900_000 };

export default defineConfig({
  test: {
    fileParallelism: false,
    projects: [
      {
        test: {
          ...PROJECT_OPTIONS,
          name: 'browser',
          include: ['*.test.ts'],
          globalSetup: './global-setup.ts',
        },
      },
      { test: { ...PROJECT_OPTIONS, name: 'phone-build', include: ['phone-build/*.test.ts'] } },
    ],
  },
});
