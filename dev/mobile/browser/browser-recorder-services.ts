import type { Permissions } from '@/platform/permissions';

import { createFakeRecorderServices } from '../fakes/fake-recorder-services';
import { browserAudioCapture } from './browser-audio-capture';
import { browserFileStore } from './browser-file-store';

const browserPermissions: Permissions = {
  async requestMicrophone() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch (error) {
      console.warn('getUserMedia refused the microphone', error);
      return false;
    }
  },
  requestBackgroundCapture: async () => true,
  openSettings: async () => window.alert("Allow the microphone in this browser's site settings."),
};

export function createBrowserRecorderServices() {
  return {
    ...createFakeRecorderServices(browserFileStore),
    audioCapture: browserAudioCapture,
    permissions: browserPermissions,
  };
}
