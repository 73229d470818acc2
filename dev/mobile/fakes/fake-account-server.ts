import type { Session, User } from '@earmark/contract/account';

import type { AccountApi } from '@/api/account-api';
import type { ApiConnection } from '@/api/api-client';
import type { NetworkMonitor } from '@/platform/network-monitor';
import { createId } from '@/storage/create-id';

import { assertOnline } from './fake-network-monitor';
import { createRefusal } from './refusal';

export const TEST_EMAIL = 'ana@example.com';

/** Keeps accounts, tokens and mailed codes in memory. */
export function createFakeAccountServer(networkMonitor: NetworkMonitor) {
  const usersById = new Map<string, User>();
  const userIdsByToken = new Map<string, string>();
  const codesByEmail = new Map<string, string>();

  function saveUser(user: User): User {
    usersById.set(user.id, user);
    return user;
  }

  function createSession(email: string): Session {
    const user =
      [...usersById.values()].find((candidate) => candidate.email === email) ??
      saveUser({
        id: createId(),
        email,
        nickname: email.replace(/@.*/, ''),
        createdAt: new Date().toISOString(),
        deletionRequestedAt: null,
      });
    const token = createId();
    userIdsByToken.set(token, user.id);
    return { token, user };
  }

  async function sendCode(email: string) {
    assertOnline(networkMonitor);
    codesByEmail.set(email, String(100_000 + Math.floor(Math.random() * 900_000)));
  }

  function consumeCode(email: string, code: string) {
    assertOnline(networkMonitor);
    if (codesByEmail.get(email) !== code) {
      throw createRefusal(400, 'invalid_code');
    }
    codesByEmail.delete(email);
  }

  function createAccountApi({ token = '', onUnauthorized }: ApiConnection): AccountApi {
    function authenticateUser(): User {
      assertOnline(networkMonitor);
      const userId = userIdsByToken.get(token);
      const user = usersById.get(userId ?? '');
      if (!user) {
        onUnauthorized?.();
        throw createRefusal(401, userId ? 'account_deleted' : 'unauthorized');
      }
      return user;
    }

    return {
      sendSignInCode: sendCode,
      async verifySignInCode(email, code) {
        consumeCode(email, code);
        return createSession(email);
      },
      async revokeToken() {
        authenticateUser();
        userIdsByToken.delete(token);
      },
      getUser: async () => authenticateUser(),
      changeNickname: async (nickname) => saveUser({ ...authenticateUser(), nickname }),
      sendEmailChangeCode: sendCode,
      async changeEmail(email, code) {
        consumeCode(email, code);
        return saveUser({ ...authenticateUser(), email });
      },
      async deleteAccount() {
        usersById.delete(authenticateUser().id);
      },
    };
  }

  return { usersById, userIdsByToken, codesByEmail, createSession, createAccountApi };
}
