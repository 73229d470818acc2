import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { createLiveEngine } from '@earmark/server/ai/live/create-live-engine';
import { createSpeechEngine } from '@earmark/server/ai/speech/create-speech-engine';
import type { ServerDependencies } from '@earmark/server/build-server';
import type { ServerConfiguration } from '@earmark/server/configuration';
import { createTextEngine, type Engines } from '@earmark/server/engines';
import { migrateDatabase } from '@earmark/server/database/migrate';
import {
  assertFfmpegInstalled,
  rethrowConnectionError,
} from '@earmark/server/lifecycle/prepare-process';
import { createLogger } from '@earmark/server/logger';
import { type RunningServer, startServer } from '@earmark/server/start-server';

import { DATA_DIRECTORY } from '../paths';
import { createDatabaseIfMissing, DEVELOPMENT_DATABASE_URL } from './databases';
import { registerDevelopmentRoutes } from './development-routes';
import { getListeningPort } from './listening-port';
import { type MailInbox, type ReceivedMail, startMailInbox } from './mail-inbox';
import { createStandInLiveEngine } from './stand-in-live-engine';
import { createStandInSpeechEngine } from './stand-in-speech';

const DEVELOPMENT_SETTINGS = {
  mailFrom: 'Earmark <sign-in@earmark.test>',
  contactEmail: 'support@earmark.test',
  operatorName: undefined,
  authSecret: 'earmark-development-only-auth-secret',
  trustedProxies: [],
  // Tests and benchmarks sign in hundreds of users from one address.
  clientCodeLimit: 10_000,
  runsWorker: true,
};

export interface DevelopmentServerOptions extends Partial<ServerConfiguration> {
  /** Without it, speech comes from the stand-in engines. */
  modelDirectory?: string;
  engines?: Partial<Engines>;
  logger?: ServerDependencies['logger'];
  extendServer?: ServerDependencies['extendServer'];
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevelopmentServer extends RunningServer {
  /** The address on loopback, also when the server listens on every interface. */
  url: string;
  port: number;
  databaseUrl: string;
  uploadDirectory: string;
  inbox: MailInbox;
}

async function createEngines(options: DevelopmentServerOptions): Promise<Engines> {
  const { modelDirectory, languageModel, engines = {} } = options;
  const text = engines.text ?? createTextEngine(languageModel);
  if (modelDirectory === undefined) {
    return {
      speech: createStandInSpeechEngine(),
      live: createStandInLiveEngine(),
      ...engines,
      text,
    };
  }
  const [speech, live] = await Promise.all([
    engines.speech ?? createSpeechEngine({ modelDirectory }),
    engines.live ?? createLiveEngine({ modelDirectory }),
  ]);
  return { speech, text, live };
}

/** Starts the real server and worker with a local mail inbox, creating and migrating its database. */
export async function startDevelopmentServer(
  options: DevelopmentServerOptions = {},
): Promise<DevelopmentServer> {
  const {
    databaseUrl = DEVELOPMENT_DATABASE_URL,
    uploadDirectory = join(DATA_DIRECTORY, 'uploads'),
    host = '127.0.0.1',
    port: requestedPort = 0,
    logger = createLogger(options.logLevel ?? 'warn'),
    languageModel,
  } = options;
  assertFfmpegInstalled();
  await createDatabaseIfMissing(databaseUrl).catch(rethrowConnectionError);
  await migrateDatabase(databaseUrl);
  await mkdir(uploadDirectory, { recursive: true });

  const engines = await createEngines(options);
  const inbox = await startMailInbox({ onMail: options.onMail });
  const runningServer = await startServer({
    configuration: {
      ...DEVELOPMENT_SETTINGS,
      smtpUrl: inbox.smtpUrl,
      ...options,
      databaseUrl,
      uploadDirectory,
      host,
      port: requestedPort,
      languageModel,
    },
    engines,
    logger,
    async extendServer(server) {
      await registerDevelopmentRoutes(server, inbox);
      await options.extendServer?.(server);
    },
  });

  const port = getListeningPort(runningServer.server.server);
  return {
    ...runningServer,
    url: `http://127.0.0.1:${port}`,
    port,
    databaseUrl,
    uploadDirectory,
    inbox,
    async close() {
      await runningServer.close();
      await inbox.close();
    },
  };
}
