import '@expo/metro-runtime';

import { Appearance, TextInput } from 'react-native';

import { createHttpAccountApi } from '@/api/account-api';
import { createHttpAiEngine } from '@/api/http-ai-engine';
import { createHttpDeviceLink } from '@/devices/link/http-device-link';
import type { Services } from '@/platform/services';
import { nativeSqlite } from '@/platform/native/native-sqlite';

import { DEVELOPMENT_API_URL, STAND_IN_RECORDER_ADDRESS } from '../development-addresses';
import { createFakeLocalNetwork } from '../fakes/fake-local-network';
import { createFakePdfRenderer } from '../fakes/fake-pdf-renderer';
import { computeWebCryptoSha256 } from '../web-crypto-sha256';
import { browserAudioPlayer } from './browser-audio-player';
import { browserDocumentPicker } from './browser-document-picker';
import { browserExternalStorage } from './browser-external-storage';
import { browserFileStore } from './browser-file-store';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserPcmRecorder } from './browser-pcm-recorder';
import { createBrowserRecorderServices } from './browser-recorder-services';
import { browserSecretStore } from './browser-secret-store';
import { browserSharing } from './browser-sharing';

export function createBrowserServices(): Services {
  // react-native-web lacks these two React Native functions.
  Object.assign(Appearance, { setColorScheme: () => undefined });
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  return {
    ...createBrowserRecorderServices(),
    apiUrl: DEVELOPMENT_API_URL,
    audioPlayer: browserAudioPlayer,
    computeSha256: computeWebCryptoSha256,
    createAccountApi: createHttpAccountApi,
    createAiEngine: createHttpAiEngine,
    deviceLink: createHttpDeviceLink(createFakeLocalNetwork([STAND_IN_RECORDER_ADDRESS])),
    documentPicker: browserDocumentPicker,
    externalStorage: browserExternalStorage,
    fileStore: browserFileStore,
    networkMonitor: browserNetworkMonitor,
    pcmRecorder: browserPcmRecorder,
    pdfRenderer: createFakePdfRenderer(browserFileStore),
    secretStore: browserSecretStore,
    sharing: browserSharing,
    sqlite: nativeSqlite,
  };
}
