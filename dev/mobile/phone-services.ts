import type { Services } from '@/platform/services';
import { createNativeServices } from '@/shell/native-services';

import { DEVELOPMENT_API_URL } from './development-addresses';

export function createPhoneServices(): Services {
  return createNativeServices(DEVELOPMENT_API_URL);
}
