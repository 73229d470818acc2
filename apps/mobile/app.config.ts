import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.earmark.recorder';
const MICROPHONE_PURPOSE =
  'Earmark uses the microphone to record your meetings, classes and notes.';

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
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#007AFF',
      },
    },
    plugins: [
      ['expo-router', { root: `${appDirectory}/app`, sitemap: false }],
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          enableBackgroundRecording: true,
          enableBackgroundPlayback: true,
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
    extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  };
}

export default createAppConfig('.');
