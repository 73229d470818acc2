import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../../apps/mobile/app.config';

export default {
  ...createAppConfig('../../apps/mobile'),
  platforms: ['ios', 'android', 'web'],
} satisfies ExpoConfig;
