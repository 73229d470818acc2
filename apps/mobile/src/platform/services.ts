import { createContext, useSyncExternalStore } from 'react';

import type { AccountApi } from '@/api/account-api';
import type { AiEngine } from '@/api/ai-engine';
import type { ApiConnection } from '@/api/api-client';

import type { AudioCapture } from './audio-capture';
import type { AudioMode } from './audio-mode';
import type { AudioPlayer } from './audio-player';
import type { Battery } from './battery';
import type { DeviceLink } from './device-link';
import type { DocumentPicker } from './document-picker';
import type { ExternalStorage } from './external-storage';
import type { FileStore } from './file-store';
import type { KeepAwake } from './keep-awake';
import type { LockScreenTimer } from './lock-screen-timer';
import type { NetworkMonitor } from './network-monitor';
import type { PcmRecorder } from './pcm-recorder';
import type { PdfRenderer } from './pdf-renderer';
import type { Permissions } from './permissions';
import type { SecretStore } from './secret-store';
import type { ComputeSha256 } from './sha256';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';
import { useRequiredContext } from './use-required-context';

/** Everything outside JavaScript that the app uses. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  audioCapture: AudioCapture;
  audioMode: AudioMode;
  audioPlayer: AudioPlayer;
  battery: Battery;
  computeSha256: ComputeSha256;
  createAccountApi: (connection: ApiConnection) => AccountApi;
  createAiEngine: (connection: ApiConnection) => AiEngine;
  deviceLink: DeviceLink;
  documentPicker: DocumentPicker;
  externalStorage: ExternalStorage;
  fileStore: FileStore;
  keepAwake: KeepAwake;
  lockScreenTimer: LockScreenTimer;
  networkMonitor: NetworkMonitor;
  pcmRecorder: PcmRecorder;
  pdfRenderer: PdfRenderer;
  permissions: Permissions;
  secretStore: SecretStore;
  sharing: Sharing;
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
