import { type Session, sessionSchema, type User, userSchema } from '@earmark/contract/account';

import { type ApiConnection, createApiClient, parseResponse } from './api-client';

export interface AccountApi {
  sendSignInCode: (email: string) => Promise<void>;
  verifySignInCode: (email: string, code: string) => Promise<Session>;
  revokeToken: () => Promise<void>;
  getUser: () => Promise<User>;
  changeNickname: (nickname: string) => Promise<User>;
  sendEmailChangeCode: (email: string) => Promise<void>;
  changeEmail: (email: string, code: string) => Promise<User>;
  deleteAccount: () => Promise<void>;
}

export function createHttpAccountApi(connection: ApiConnection): AccountApi {
  const client = createApiClient(connection);
  return {
    async sendSignInCode(email) {
      await client.post('/auth/code', { email });
    },
    verifySignInCode: async (email, code) =>
      parseResponse(sessionSchema, await client.post('/auth/verify', { email, code })),
    async revokeToken() {
      await client.post('/auth/logout', {});
    },
    getUser: async () => parseResponse(userSchema, await client.get('/me')),
    changeNickname: async (nickname) =>
      parseResponse(userSchema, await client.patch('/me', { nickname })),
    async sendEmailChangeCode(email) {
      await client.post('/me/email/code', { email });
    },
    changeEmail: async (email, code) =>
      parseResponse(userSchema, await client.post('/me/email', { email, code })),
    async deleteAccount() {
      await client.post('/me/deletion', {});
    },
  };
}
