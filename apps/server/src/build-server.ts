import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { accountRoutes } from './account/routes';
import { answerRoutes } from './answers/routes';
import type { AuthContext } from './auth/auth-context';
import { getRequestToken, requireAuthentication } from './auth/authenticate';
import { signInRoutes, signOutRoutes } from './auth/routes';
import { verifySession } from './auth/sessions';
import type { ServerConfiguration } from './configuration';
import type { Database } from './database/connection';
import type { Engines } from './engines';
import { createHttpServer } from './http/create-http-server';
import { registerOpenApi } from './http/openapi';
import { createEnqueueGeneration } from './jobs/enqueue-generation';
import { jobRoutes } from './jobs/routes';
import { legalRoutes } from './legal/routes';
import { liveRoutes } from './live/routes';
import type { Mailer } from './mail/mailer';
import { mindMapRoutes } from './mind-maps/routes';
import { outlineRoutes } from './outlines/routes';
import { statusRoutes } from './status/routes';
import { summaryRoutes } from './summaries/routes';
import { transcriptRoutes } from './transcripts/routes';
import { uploadRoutes } from './uploads/routes';
import { voiceprintRoutes } from './voiceprints/routes';

export interface ServerDependencies {
  configuration: Omit<ServerConfiguration, 'modelDirectory' | 'logLevel'>;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  engines: Engines;
  /** Adds plugins, hooks or routes ahead of the application's own routes. */
  extendServer?: (server: FastifyInstance) => Promise<void>;
}

function getAuthContext({ configuration, database, mailer }: ServerDependencies): AuthContext {
  const { authSecret, clientCodeLimit } = configuration;
  return { database, mailer, authSecret, clientCodeLimit };
}

async function registerPublicRoutes(scope: FastifyInstance, dependencies: ServerDependencies) {
  const { configuration, database, engines } = dependencies;
  const capabilities = {
    transcriptionLanguages: engines.speech.languages,
    translationPairs: engines.live.translationPairs,
  };
  await scope.register(statusRoutes, { database, capabilities });
  await scope.register(legalRoutes, {
    operatorName: configuration.operatorName,
    contactEmail: configuration.contactEmail,
    hasLanguageModel: configuration.languageModel !== undefined,
  });
  await scope.register(signInRoutes, getAuthContext(dependencies));
}

async function registerUserRoutes(scope: FastifyInstance, dependencies: ServerDependencies) {
  const { configuration, database, engines } = dependencies;
  const { uploadDirectory, contactEmail } = configuration;
  const authContext = getAuthContext(dependencies);
  const store = { database, uploadDirectory };
  const textOptions = {
    textEngine: engines.text,
    enqueueGeneration: createEnqueueGeneration(database),
  };

  requireAuthentication(scope, authContext);
  await scope.register(multipart);
  await scope.register(signOutRoutes, authContext);
  await scope.register(accountRoutes, { authContext, uploadDirectory, contactEmail });
  await scope.register(uploadRoutes, store);
  await scope.register(transcriptRoutes, { ...store, languages: engines.speech.languages });
  await scope.register(jobRoutes, store);
  await scope.register(voiceprintRoutes, { ...store, speechEngine: engines.speech });
  await scope.register(summaryRoutes, textOptions);
  await scope.register(mindMapRoutes, textOptions);
  await scope.register(answerRoutes, textOptions);
  await scope.register(outlineRoutes, textOptions);
}

/** Returns the API with every route registered. It does not listen, and owns no dependency. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { configuration, logger, extendServer } = dependencies;
  const server = await createHttpServer({ logger, trustedProxies: configuration.trustedProxies });
  await extendServer?.(server);
  await registerOpenApi(server);
  await server.register(registerPublicRoutes, dependencies);
  await server.register(registerUserRoutes, dependencies);
  // A WebSocket client cannot read an HTTP 401, so this route checks the token after the upgrade.
  await server.register(liveRoutes, {
    liveEngine: dependencies.engines.live,
    authenticateRequest: (request) =>
      verifySession(getAuthContext(dependencies), getRequestToken(request)),
  });
  return server;
}
