import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': resolve(import.meta.dirname, 'apps/mobile/src') } },
  test: {
    include: ['{apps/server,packages,dev,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/mobile/**'],
    // Importing the server and the language data again for each file would add a third to the run.
    // Files therefore share modules: use no `vi.mock`, and restore fake timers and stubs.
    isolate: false,
    // The default is one worker on two cores, and many tests mostly wait for a job or a socket.
    maxWorkers: '100%',
    // Generous, so that a busy machine fails no test.
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
