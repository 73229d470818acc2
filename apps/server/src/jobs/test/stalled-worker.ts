import { createStandInSpeechEngine } from '../../../../../dev/server/stand-in-speech';
import { createBuiltInTextEngine } from '../../ai/text-analysis/built-in-engine';
import { connectDatabase } from '../../database/connection';
import { createLogger } from '../../logger';
import { startWorker } from '../start-worker';

// Usage: stalled-worker.ts databaseUrl uploadDirectory. Takes jobs and never finishes them.
const [databaseUrl = '', uploadDirectory = ''] = process.argv.slice(2);
const logger = createLogger('silent');

startWorker({
  ...connectDatabase(databaseUrl, logger),
  uploadDirectory,
  logger,
  engines: {
    speech: { ...createStandInSpeechEngine(), transcribeFile: () => new Promise(() => {}) },
    text: createBuiltInTextEngine({ warmThreadCount: 0 }),
  },
});
process.send?.('started');
