import { createHttpAccountApi } from '@/api/account-api';
import { installCrypto } from '@/platform/native/install-crypto';
import { nativeFileStore } from '@/platform/native/native-file-store';
import { createNativeNetworkMonitor } from '@/platform/native/native-network-monitor';
import { nativeSecretStore } from '@/platform/native/native-secret-store';
import { nativeSqlite } from '@/platform/native/native-sqlite';
import type { Services } from '@/platform/services';

export function createNativeServices(apiUrl: string): Services {
  installCrypto();
  return {
    apiUrl,
    createAccountApi: createHttpAccountApi,
    fileStore: nativeFileStore,
    networkMonitor: createNativeNetworkMonitor(),
    secretStore: nativeSecretStore,
    sqlite: nativeSqlite,
  };
}
