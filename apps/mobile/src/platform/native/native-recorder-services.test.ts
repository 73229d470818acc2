import { requestNotificationPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { getPowerStateAsync } from 'expo-battery';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { nativeAudioMode } from './native-audio-mode';
import { nativeBattery } from './native-battery';
import { nativeKeepAwake } from './native-keep-awake';
import { nativePermissions } from './native-permissions';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
  requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));
jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  getPowerStateAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the background capture mode sets every flag that capture with the screen off needs', async () => {
  await nativeAudioMode.setMode('backgroundCapture');

  expect(jest.mocked(setAudioModeAsync).mock.lastCall[0]).toMatchObject({
    allowsRecording: true,
    allowsBackgroundRecording: true,
    shouldPlayInBackground: true,
    playsInSilentMode: true,
  });
});

test('reports a refused microphone permission', async () => {
  expect(await nativePermissions.requestMicrophone()).toBe(false);
});

test('a refused notification permission prevents background capture only on Android', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);

  expect(await nativePermissions.requestBackgroundCapture()).toBe(Platform.OS === 'ios');
});

test('does not ask for the notification permission before Android 13', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  expect(await nativePermissions.requestBackgroundCapture()).toBe(true);
  expect(requestNotificationPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [0.149, 1, { levelPercent: 15, isCharging: false }],
  [0.05, 2, { levelPercent: 5, isCharging: true }],
  [-1, 0, { levelPercent: null, isCharging: false }],
])('reads battery level %d in state %d', async (batteryLevel, batteryState, expectedStatus) => {
  jest
    .mocked(getPowerStateAsync)
    .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });

  expect(await nativeBattery.getStatus()).toEqual(expectedStatus);
});

test('releases keep-awake under the tag that acquired it', async () => {
  await nativeKeepAwake.setEnabled(true, 'capture');
  await nativeKeepAwake.setEnabled(false, 'capture');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('capture');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('capture');
});
