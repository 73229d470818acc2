import type { AudioModeName } from '@/platform/audio-mode';
import type { BatteryStatus } from '@/platform/battery';
import type { FileStore } from '@/platform/file-store';
import type { LockScreenTimerContent } from '@/platform/lock-screen-timer';

import { createFakeAudioCapture } from './fake-audio-capture';

function createFakeAudioMode() {
  let currentModeName: AudioModeName = 'idle';
  return {
    async setMode(modeName: AudioModeName) {
      currentModeName = modeName;
    },
    getMode: () => currentModeName,
  };
}

function createFakePermissions() {
  let isMicrophoneGranted = true;
  let isBackgroundGranted = true;
  let hasOpenedSettings = false;
  return {
    requestMicrophone: async () => isMicrophoneGranted,
    requestBackgroundCapture: async () => isBackgroundGranted,
    async openSettings() {
      hasOpenedSettings = true;
    },
    setMicrophoneGranted(isGranted: boolean) {
      isMicrophoneGranted = isGranted;
    },
    setBackgroundGranted(isGranted: boolean) {
      isBackgroundGranted = isGranted;
    },
    hasOpenedSettings: () => hasOpenedSettings,
  };
}

function createFakeBattery() {
  let currentStatus: BatteryStatus = { levelPercent: 80, isCharging: false };
  return {
    getStatus: async () => currentStatus,
    setStatus(status: BatteryStatus) {
      currentStatus = status;
    },
  };
}

function createFakeKeepAwake() {
  const enabledByTag = new Map<string, boolean>();
  return {
    async setEnabled(isEnabled: boolean, tag: string) {
      enabledByTag.set(tag, isEnabled);
    },
    isEnabled: () => [...enabledByTag.values()].includes(true),
  };
}

function createFakeLockScreenTimer() {
  let currentContent: LockScreenTimerContent | null = null;
  return {
    async showTimer(content: LockScreenTimerContent) {
      currentContent = content;
    },
    async hideTimer() {
      currentContent = null;
    },
    getContent: () => currentContent,
  };
}

export function createFakeRecorderServices(fileStore: FileStore) {
  return {
    audioCapture: createFakeAudioCapture(fileStore),
    audioMode: createFakeAudioMode(),
    battery: createFakeBattery(),
    keepAwake: createFakeKeepAwake(),
    lockScreenTimer: createFakeLockScreenTimer(),
    permissions: createFakePermissions(),
  };
}
