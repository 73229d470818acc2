import type { Session } from '@earmark/contract/account';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

import type {
  DevelopmentServer,
  DevelopmentServerOptions,
} from '../../../../dev/server/development-server';
import { signIn } from '../../../../dev/server/sign-in';
import { startTemporaryServer } from '../../../../dev/server/temporary-server';
import { createBuiltInTextEngine } from '../ai/text-analysis/built-in-engine';

export interface TestAccount extends Session {
  request(
    method: InjectOptions['method'],
    url: string,
    payload?: InjectOptions['payload'],
  ): Promise<LightMyRequestResponse>;
}

export interface TestServer extends DevelopmentServer {
  /** Signs in through SMTP, by default to a new account. */
  signIn(email?: string): Promise<TestAccount>;
}

/** Starts the API and a worker on a database of their own, by default with stand-in speech. */
export async function startTestServer(options: DevelopmentServerOptions = {}): Promise<TestServer> {
  const text = options.engines?.text ?? createBuiltInTextEngine({ warmThreadCount: 0 });
  const temporaryServer = await startTemporaryServer({
    logLevel: 'silent',
    ...options,
    engines: { ...options.engines, text },
  });
  return {
    ...temporaryServer,
    async signIn(email) {
      const session = await signIn(temporaryServer.url, email);
      const headers = { authorization: `Bearer ${session.token}` };
      return {
        ...session,
        request: (method, url, payload) =>
          temporaryServer.server.inject({ method, url, payload, headers }),
      };
    },
  };
}
