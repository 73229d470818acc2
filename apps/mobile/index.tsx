import Constants from 'expo-constants';

import { parseApiUrl } from '@/api/api-url';
import { createNativeServices } from '@/shell/native-services';
import { registerApp } from '@/shell/register-app';

const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl, { requiresHttps: !__DEV__ });

registerApp(createNativeServices(apiUrl));
