import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { parseApiUrl } from './src/api/api-url';

const APPLICATION_ID = 'app.earmark.recorder';
const MICROPHONE_PURPOSE =
  'Earmark uses the microphone to record your meetings, classes and notes.';
/** Expo's template, expo-file-system and react-native-wifi-reborn's dependencies declare these. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CHANGE_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** Returns the configuration; `appDirectory` is the path from Expo's project root to this file's directory. */
export function createAppConfig(appDirectory: string): ExpoConfig {
  const assetDirectory = `${appDirectory}/assets`;
  return {
    name: 'Earmark',
    slug: 'earmark',
    scheme: 'earmark',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: { light: `${assetDirectory}/icon.png`, dark: `${assetDirectory}/icon-dark.png` },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Earmark uses the local network to find your recorder and sync its files.',
        NSBonjourServices: ['_earmark._tcp'],
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#007AFF',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          enableBackgroundRecording: true,
          enableBackgroundPlayback: true,
        },
      ],
      [
        'react-native-audio-api',
        {
          iosMicrophonePermission: MICROPHONE_PURPOSE,
          androidPermissions: [
            'android.permission.FOREGROUND_SERVICE',
            'android.permission.FOREGROUND_SERVICE_MICROPHONE',
            'android.permission.POST_NOTIFICATIONS',
          ],
          androidFSTypes: ['microphone'],
          androidFSStopWithTask: false,
        },
      ],
      // Recorders on the local network serve plain HTTP. The backend's URL must still be HTTPS.
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      // Config plugins apply in reverse order, so this one must precede expo-widgets.
      `${appDirectory}/plugins/without-push-entitlement`,
      [
        'expo-widgets',
        {
          bundleIdentifier: `${APPLICATION_ID}.widgets`,
          groupIdentifier: `group.${APPLICATION_ID}`,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash.png`,
          imageWidth: 200,
          backgroundColor: '#FFFFFF',
          dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: '#000000' },
        },
      ],
      'expo-sqlite',
      'expo-web-browser',
    ],
    experiments: { typedRoutes: true },
  };
}

/** Throws while a release bundle is built if `EXPO_PUBLIC_API_URL` is not an HTTPS URL. */
export default function createReleaseConfig(): ExpoConfig {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(apiUrl, { requiresHttps: true });
  }
  return { ...createAppConfig('.'), extra: { apiUrl } };
}
