import { describe, expect, test } from 'vitest';

import { runExpo } from './run-expo';

const { ios, android } = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']))
  ._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listAttributes(
  elements: { $: Record<string, string> }[],
  attributeName: string,
): string[] {
  return elements.map((element) => element.$[attributeName]);
}

describe('Info.plist', () => {
  test('explains the use of the microphone', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('Earmark');
  });

  test('allows background audio', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('audio');
  });

  test('allows the lock-screen timer', () => {
    expect(ios.infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test('allows recorders on the local network', () => {
    expect(ios.infoPlist).toMatchObject({
      NSLocalNetworkUsageDescription: expect.stringContaining('recorder'),
      NSBonjourServices: expect.arrayContaining(['_earmark._tcp']),
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    });
  });
});

test('the iOS entitlements do not ask for push notifications', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

describe('AndroidManifest.xml', () => {
  test.each([
    'RECORD_AUDIO',
    'POST_NOTIFICATIONS',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  ])('requests the %s permission', (permission) => {
    expect(listAttributes(manifest['uses-permission'], 'android:name')).toContain(
      `android.permission.${permission}`,
    );
  });

  test('declares foreground services for the recorder, live capture and playback', () => {
    expect(listAttributes(application.service, 'android:foregroundServiceType').sort()).toEqual([
      'mediaPlayback',
      'microphone',
      'microphone',
    ]);
  });

  test('allows plain HTTP for recorders', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });
});
