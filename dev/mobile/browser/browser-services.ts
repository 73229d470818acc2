import '@expo/metro-runtime';

import { Appearance, TextInput } from 'react-native';

import { createHttpAccountApi } from '@/api/account-api';
import type { Services } from '@/platform/services';
import { nativeSqlite } from '@/platform/native/native-sqlite';

import { DEVELOPMENT_API_URL } from '../development-api-url';
import { browserFileStore } from './browser-file-store';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserSecretStore } from './browser-secret-store';

export function createBrowserServices(): Services {
  // react-native-web lacks these two React Native functions.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  return {
    apiUrl: DEVELOPMENT_API_URL,
    createAccountApi: createHttpAccountApi,
    fileStore: browserFileStore,
    networkMonitor: browserNetworkMonitor,
    secretStore: browserSecretStore,
    sqlite: nativeSqlite,
  };
}
