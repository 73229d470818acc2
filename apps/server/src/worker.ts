import { createSpeechEngine } from './ai/speech/create-speech-engine';
import { readWorkerConfiguration } from './configuration';
import { connectDatabase } from './database/connection';
import { createTextEngine } from './engines';
import { startWorker } from './jobs/start-worker';
import { prepareProcess } from './lifecycle/prepare-process';
import { runEntryPoint } from './lifecycle/run-entry-point';
import { registerShutdown } from './lifecycle/shutdown';
import { createLogger } from './logger';

await runEntryPoint(async () => {
  const configuration = readWorkerConfiguration(process.env);
  await prepareProcess(configuration);

  const { databaseUrl, modelDirectory, uploadDirectory, languageModel, logLevel } = configuration;
  const logger = createLogger(logLevel);
  const text = createTextEngine(languageModel);
  const speech = await createSpeechEngine({ modelDirectory });
  const { pool, database } = connectDatabase(databaseUrl, logger);
  const worker = startWorker({
    pool,
    database,
    uploadDirectory,
    logger,
    engines: { speech, text },
  });
  logger.info('Worker started');
  registerShutdown(logger, async () => {
    await worker.stop();
    await Promise.all([speech.close(), text.close()]);
    await pool.end();
  });
});
