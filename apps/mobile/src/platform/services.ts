import { createContext, useSyncExternalStore } from 'react';

import type { AccountApi } from '@/api/account-api';
import type { ApiConnection } from '@/api/api-client';

import type { FileStore } from './file-store';
import type { NetworkMonitor } from './network-monitor';
import type { SecretStore } from './secret-store';
import type { Sqlite } from './sqlite';
import { useRequiredContext } from './use-required-context';

/** Everything outside JavaScript that the app uses. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  createAccountApi: (connection: ApiConnection) => AccountApi;
  fileStore: FileStore;
  networkMonitor: NetworkMonitor;
  secretStore: SecretStore;
  sqlite: Sqlite;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  return useSyncExternalStore(networkMonitor.subscribe, networkMonitor.isOnline);
}
