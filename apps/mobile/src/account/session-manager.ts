import type { Session, User } from '@earmark/contract/account';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ApiConnection } from '@/api/api-client';
import { getRefusal } from '@/api/request-error';
import { deletePairingTokens } from '@/devices/pairing-tokens';
import { logFailure } from '@/platform/log-failure';
import type { Services } from '@/platform/services';
import { eraseLibrary, type Library, openLibrary } from '@/storage/library';
import { deleteAccountSettings } from '@/storage/settings';

import { createAccountDeletion } from './account-deletion';
import { deleteSession, readSession, writeSession } from './stored-session';

export interface Account {
  user: User;
  library: Library;
  connection: Required<ApiConnection>;
}

export type SignOutReason = 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'failed' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Account };

export type SessionManager = ReturnType<typeof createSessionManager>;

export function createSessionManager(services: Services) {
  const { secretStore, apiUrl } = services;
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  const accountDeletion = createAccountDeletion(services, wipeAccount);
  /** A library stays open after sign-out, so that a recording in progress can still be saved. */
  const librariesByUserId = new Map<string, Library>();
  /** A library that is opened twice would not report the writes of its other connection. */
  const libraryMutex = new Mutex();

  function getAccount(): Account | null {
    const state = store.getState();
    return state.status === 'signedIn' ? state.account : null;
  }

  function getLibrary(userId: string): Promise<Library> {
    return libraryMutex.runExclusive(async () => {
      const library = librariesByUserId.get(userId) ?? (await openLibrary(services, userId));
      librariesByUserId.set(userId, library);
      return library;
    });
  }

  async function endSession(reason?: SignOutReason): Promise<void> {
    store.setState({ status: 'signedOut', reason }, true);
    await deleteSession(secretStore);
  }

  async function expireToken(token: string): Promise<void> {
    // A late reply to an earlier session's request must not end the current session.
    if (getAccount()?.connection.token === token) {
      await endSession('expired');
      await accountDeletion.resumeDeletions();
    }
  }

  async function openAccount({ token, user }: Session): Promise<void> {
    const onUnauthorized = () => void logFailure('Ending the expired session', expireToken(token));
    const connection = { baseUrl: apiUrl, token, onUnauthorized };
    const library = await getLibrary(user.id);
    store.setState({ status: 'signedIn', account: { user, library, connection } }, true);
  }

  async function wipeAccount(userId: string): Promise<void> {
    if (getAccount()?.user.id === userId) {
      await endSession('deleted');
    }
    const library = await getLibrary(userId);
    librariesByUserId.delete(userId);
    deleteAccountSettings(userId);
    await deletePairingTokens(secretStore, userId);
    await eraseLibrary(services, library);
  }

  async function restoreSession(): Promise<void> {
    try {
      const session = await readSession(secretStore);
      if (session) {
        await openAccount(session);
      } else {
        store.setState({ status: 'signedOut' }, true);
      }
    } catch (error) {
      console.warn('Restoring the session failed', error);
      store.setState({ status: 'failed' }, true);
    }
    await accountDeletion.resumeDeletions();
  }

  async function signIn(session: Session): Promise<void> {
    await writeSession(secretStore, session);
    await openAccount(session);
  }

  async function signOut({ connection }: Account): Promise<void> {
    await endSession();
    // A token that cannot be revoked expires on the server.
    await logFailure('Revoking the token', services.createAccountApi(connection).revokeToken());
  }

  async function updateUser(user: User): Promise<void> {
    const account = getAccount();
    if (account?.user.id === user.id) {
      store.setState({ status: 'signedIn', account: { ...account, user } }, true);
      await writeSession(secretStore, { token: account.connection.token, user });
    }
  }

  async function deleteAccount({ user, connection }: Account): Promise<void> {
    try {
      await accountDeletion.requestDeletion({ token: connection.token, user });
    } catch (error) {
      if (getRefusal(error)?.status === 401) {
        await expireToken(connection.token);
      }
      throw error;
    }
  }

  return { store, restoreSession, signIn, signOut, updateUser, deleteAccount };
}
