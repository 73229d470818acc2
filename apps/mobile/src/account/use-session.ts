import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AccountApi } from '@/api/account-api';
import { useServices } from '@/platform/services';
import { useRequiredContext } from '@/platform/use-required-context';

import type { Account, SessionManager, SessionState } from './session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}

/** Returns the account endpoints, authenticated once the user has signed in. */
export function useAccountApi(): AccountApi {
  const { apiUrl, createAccountApi } = useServices();
  const state = useSessionState();
  return createAccountApi(
    state.status === 'signedIn' ? state.account.connection : { baseUrl: apiUrl },
  );
}
