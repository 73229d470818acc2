import type { Services } from '@/platform/services';

import { createFakeAccountServer } from '../../../../dev/mobile/fakes/fake-account-server';
import { createFakeAiEngine } from '../../../../dev/mobile/fakes/fake-ai-engine';
import { createFakeAudioPlayer } from '../../../../dev/mobile/fakes/fake-audio-player';
import { createFakeDeviceLink } from '../../../../dev/mobile/fakes/fake-device-link';
import { createFakeDocumentPicker } from '../../../../dev/mobile/fakes/fake-document-picker';
import { createFakeNetworkMonitor } from '../../../../dev/mobile/fakes/fake-network-monitor';
import { createFakePcmRecorder } from '../../../../dev/mobile/fakes/fake-pcm-recorder';
import { createFakeRecorderServices } from '../../../../dev/mobile/fakes/fake-recorder-services';
import { createFakeSecretStore } from '../../../../dev/mobile/fakes/fake-secret-store';
import { createTestStorage } from './test-library';

export type TestServices = ReturnType<typeof createTestServices>;

/** Returns the services of one phone. Rendering the app on them again simulates a restart. */
export function createTestServices() {
  const storage = createTestStorage();
  const networkMonitor = createFakeNetworkMonitor();
  const accountServer = createFakeAccountServer(networkMonitor);
  const aiEngine = createFakeAiEngine(networkMonitor);
  const services = {
    ...storage,
    ...createFakeRecorderServices(storage.fileStore),
    apiUrl: 'https://api.earmark.test',
    audioPlayer: createFakeAudioPlayer(),
    createAccountApi: accountServer.createAccountApi,
    createAiEngine: () => aiEngine,
    deviceLink: createFakeDeviceLink(),
    documentPicker: createFakeDocumentPicker(storage.fileStore),
    networkMonitor,
    pcmRecorder: createFakePcmRecorder(),
    secretStore: createFakeSecretStore(),
  } satisfies Services;
  return { ...services, accountServer, aiEngine };
}
