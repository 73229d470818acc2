import { createHttpAccountApi } from '@/api/account-api';
import { createHttpAiEngine } from '@/api/http-ai-engine';
import { createHttpDeviceLink } from '@/devices/link/http-device-link';
import { installCrypto } from '@/platform/native/install-crypto';
import { nativeAudioCapture } from '@/platform/native/native-audio-capture';
import { nativeAudioMode } from '@/platform/native/native-audio-mode';
import { nativeAudioPlayer } from '@/platform/native/native-audio-player';
import { nativeBattery } from '@/platform/native/native-battery';
import { nativeDocumentPicker } from '@/platform/native/native-document-picker';
import { nativeExternalStorage } from '@/platform/native/native-external-storage';
import { nativeFileStore } from '@/platform/native/native-file-store';
import { nativeKeepAwake } from '@/platform/native/native-keep-awake';
import { createNativeLocalNetwork } from '@/platform/native/native-local-network';
import { nativeLockScreenTimer } from '@/platform/native/native-lock-screen-timer';
import { createNativeNetworkMonitor } from '@/platform/native/native-network-monitor';
import { nativePcmRecorder } from '@/platform/native/native-pcm-recorder';
import { nativePdfRenderer } from '@/platform/native/native-pdf-renderer';
import { nativePermissions } from '@/platform/native/native-permissions';
import { nativeSecretStore } from '@/platform/native/native-secret-store';
import { computeNativeSha256 } from '@/platform/native/native-sha256';
import { nativeSharing } from '@/platform/native/native-sharing';
import { nativeSqlite } from '@/platform/native/native-sqlite';
import type { Services } from '@/platform/services';

export function createNativeServices(apiUrl: string): Services {
  installCrypto();
  return {
    apiUrl,
    audioCapture: nativeAudioCapture,
    audioMode: nativeAudioMode,
    audioPlayer: nativeAudioPlayer,
    battery: nativeBattery,
    computeSha256: computeNativeSha256,
    createAccountApi: createHttpAccountApi,
    createAiEngine: createHttpAiEngine,
    deviceLink: createHttpDeviceLink(createNativeLocalNetwork()),
    documentPicker: nativeDocumentPicker,
    externalStorage: nativeExternalStorage,
    fileStore: nativeFileStore,
    keepAwake: nativeKeepAwake,
    lockScreenTimer: nativeLockScreenTimer,
    networkMonitor: createNativeNetworkMonitor(),
    pcmRecorder: nativePcmRecorder,
    pdfRenderer: nativePdfRenderer,
    permissions: nativePermissions,
    secretStore: nativeSecretStore,
    sharing: nativeSharing,
    sqlite: nativeSqlite,
  };
}
