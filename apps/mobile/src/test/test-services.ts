import type { Services } from '@/platform/services';

import { createFakeAccountServer } from '../../../../dev/mobile/fakes/fake-account-server';
import { createFakeAiEngine } from '../../../../dev/mobile/fakes/fake-ai-engine';
import { createFakeAudioPlayer } from '../../../../dev/mobile/fakes/fake-audio-player';
import { createFakeDeviceLink } from '../../../../dev/mobile/fakes/fake-device-link';
import { createFakeDocumentPicker } from '../../../../dev/mobile/fakes/fake-document-picker';
import { createFakeExternalStorage } from '../../../../dev/mobile/fakes/fake-external-storage';
import { createFakeNetworkMonitor } from '../../../../dev/mobile/fakes/fake-network-monitor';
import { createFakePcmRecorder } from '../../../../dev/mobile/fakes/fake-pcm-recorder';
import { createFakePdfRenderer } from '../../../../dev/mobile/fakes/fake-pdf-renderer';
import { createFakeRecorderServices } from '../../../../dev/mobile/fakes/fake-recorder-services';
import { createFakeSecretStore } from '../../../../dev/mobile/fakes/fake-secret-store';
import { createFakeSharing } from '../../../../dev/mobile/fakes/fake-sharing';
import { computeWebCryptoSha256 } from '../../../../dev/mobile/web-crypto-sha256';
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
    computeSha256: computeWebCryptoSha256,
    createAccountApi: accountServer.createAccountApi,
    createAiEngine: () => aiEngine,
    deviceLink: createFakeDeviceLink(),
    documentPicker: createFakeDocumentPicker(storage.fileStore),
    externalStorage: createFakeExternalStorage(storage.fileStore),
    networkMonitor,
    pcmRecorder: createFakePcmRecorder(),
    pdfRenderer: createFakePdfRenderer(storage.fileStore),
    secretStore: createFakeSecretStore(),
    sharing: createFakeSharing(),
  } satisfies Services;
  return { ...services, accountServer, aiEngine };
}
