import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../../apps/mobile/app.config';

export default {
  ...createAppConfig('../../apps/mobile'),
  platforms: ['ios', 'android', 'web'],
  // Route types are generated in apps/mobile, which holds the routes.
  experiments: { typedRoutes: false },
} satisfies ExpoConfig;
