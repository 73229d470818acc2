import { createLiveEngine } from './ai/live/create-live-engine';
import { createSpeechEngine } from './ai/speech/create-speech-engine';
import { readServerConfiguration } from './configuration';
import { createTextEngine } from './engines';
import { prepareProcess } from './lifecycle/prepare-process';
import { runEntryPoint } from './lifecycle/run-entry-point';
import { registerShutdown } from './lifecycle/shutdown';
import { createLogger } from './logger';
import { startServer } from './start-server';

await runEntryPoint(async () => {
  const configuration = readServerConfiguration(process.env);
  await prepareProcess(configuration);

  const { modelDirectory, languageModel, logLevel } = configuration;
  const logger = createLogger(logLevel);
  const text = createTextEngine(languageModel);
  const [speech, live] = await Promise.all([
    createSpeechEngine({ modelDirectory }),
    createLiveEngine({ modelDirectory }),
  ]);
  const server = await startServer({ configuration, logger, engines: { speech, text, live } });
  registerShutdown(logger, () => server.close());
});
