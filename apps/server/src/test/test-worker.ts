import { onTestFinished } from 'vitest';

import type { SpeechEngine } from '../ai/speech/speech-engine';
import { createBuiltInTextEngine } from '../ai/text-analysis/built-in-engine';
import { connectDatabase } from '../database/connection';
import { startWorker, type Worker } from '../jobs/start-worker';
import { createLogger } from '../logger';
import type { TestServer } from './test-server';

/** Starts a further worker on the database of `testServer`. It stops when the test ends. */
export function startTestWorker(
  testServer: TestServer,
  speech: SpeechEngine,
  logger = createLogger('silent'),
): Worker {
  const { pool, database } = connectDatabase(testServer.databaseUrl, logger);
  const engines = { speech, text: createBuiltInTextEngine({ warmThreadCount: 0 }) };
  const { uploadDirectory } = testServer;
  const worker = startWorker({ pool, database, uploadDirectory, engines, logger });

  let stopPromise: Promise<void> | undefined;
  const stopOnce = () => (stopPromise ??= worker.stop().then(() => pool.end()));
  onTestFinished(stopOnce);
  return { stop: stopOnce };
}
