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

test('a release build fails without an HTTPS API URL', async () => {
  await expect(runExpo(['config'], 'http://api.earmark.test')).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be an https:// URL',
  );
});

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

  test.each([
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('removes the %s permission that a library declares', (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
    });
  });

  test("uses expo-secure-store's backup rules, which omit tokens, databases and files", () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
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
