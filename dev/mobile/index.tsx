import { Platform } from 'react-native';

import { registerApp } from '@/shell/register-app';

import type * as BrowserServices from './browser/browser-services';
import type * as PhoneServices from './phone-services';

// Native modules throw when a browser imports them, and the reverse, so only one side is loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const services =
  Platform.OS === 'web'
    ? (require('./browser/browser-services') as typeof BrowserServices).createBrowserServices()
    : (require('./phone-services') as typeof PhoneServices).createPhoneServices();

registerApp(services);
