import type { Session } from '@earmark/contract/account';
import { Mutex } from 'async-mutex';

import { getRefusal, RequestError } from '@/api/request-error';
import { logFailure } from '@/platform/log-failure';
import type { Services } from '@/platform/services';

import {
  listPendingDeletions,
  type PendingDeletion,
  removePendingDeletion,
  savePendingDeletion,
} from './stored-session';

function isAccountDeletedError(error: unknown): boolean {
  return getRefusal(error)?.code === 'account_deleted';
}

/**
 * Deletes accounts in two steps, server first. `wipeAccount` runs only for a deletion that this
 * phone requested and the server confirmed, and must be safe to run twice.
 */
export function createAccountDeletion(
  services: Services,
  wipeAccount: (userId: string) => Promise<void>,
) {
  const { secretStore, networkMonitor } = services;
  const mutex = new Mutex();

  function createAccountApi(token: string) {
    return services.createAccountApi({ baseUrl: services.apiUrl, token });
  }

  async function finishDeletion(deletion: PendingDeletion): Promise<void> {
    await savePendingDeletion(secretStore, { ...deletion, isConfirmed: true });
    await wipeAccount(deletion.userId);
    await removePendingDeletion(secretStore, deletion.userId);
  }

  async function requestDeletion({ token, user }: Session): Promise<void> {
    if (!networkMonitor.isOnline()) {
      throw new RequestError({ kind: 'unreachable' });
    }
    const deletion = { userId: user.id, token, isConfirmed: false };
    await savePendingDeletion(secretStore, deletion);
    try {
      await createAccountApi(token).deleteAccount();
    } catch (error) {
      if (!isAccountDeletedError(error)) {
        throw error;
      }
    }
    await finishDeletion(deletion);
  }

  /** Asks the server what became of a request whose reply never arrived. */
  async function getDeletionOutcome(token: string): Promise<'deleted' | 'retained' | 'unknown'> {
    try {
      await createAccountApi(token).getUser();
      return 'retained';
    } catch (error) {
      if (isAccountDeletedError(error)) {
        return 'deleted';
      }
      return getRefusal(error)?.code === 'unauthorized' ? 'retained' : 'unknown';
    }
  }

  async function resumeDeletions(): Promise<void> {
    for (const deletion of await listPendingDeletions(secretStore)) {
      const outcome = deletion.isConfirmed ? 'deleted' : await getDeletionOutcome(deletion.token);
      if (outcome === 'deleted') {
        await finishDeletion(deletion);
      } else if (outcome === 'retained') {
        await removePendingDeletion(secretStore, deletion.userId);
      }
    }
  }

  return {
    requestDeletion: (session: Session) => mutex.runExclusive(() => requestDeletion(session)),
    resumeDeletions: () =>
      logFailure('Resuming account deletions', mutex.runExclusive(resumeDeletions)),
  };
}
