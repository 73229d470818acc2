import type { Services } from '@/platform/services';

import { createFakeAccountServer } from '../../../../dev/mobile/fakes/fake-account-server';
import { createFakeNetworkMonitor } from '../../../../dev/mobile/fakes/fake-network-monitor';
import { createFakeSecretStore } from '../../../../dev/mobile/fakes/fake-secret-store';
import { createTestStorage } from './test-library';

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the services of one phone. Rendering the app on them again simulates a restart. */
export function createTestServices() {
  const networkMonitor = createFakeNetworkMonitor();
  const accountServer = createFakeAccountServer(networkMonitor);
  const services = {
    ...createTestStorage(),
    apiUrl: 'https://api.earmark.test',
    createAccountApi: accountServer.createAccountApi,
    networkMonitor,
    secretStore: createFakeSecretStore(),
  } satisfies Services;
  return { ...services, accountServer };
}
