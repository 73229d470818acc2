import { getIpAddressAsync } from 'expo-network';
import { AppState } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

import { type LocalNetwork, LocalNetworkDeniedError } from '../local-network';
import { bindToWifi, unbindFromWifi } from './wifi-binding';

/** Must match `NSBonjourServices` in app.config.ts. */
const RECORDER_SERVICE = { type: 'earmark', protocol: 'tcp' };
const BROWSE_DURATION_MS = 3000;
const FLASHAIR_HOST_NAMES = ['flashair', 'flashair.local'];
const PRIVATE_IPV4_PATTERN = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./;

/** expo-network does not report the gateway, so it is assumed to be at either end of a /24 subnet. */
function listHotspotAddresses(phoneIp: string): string[] {
  if (!PRIVATE_IPV4_PATTERN.test(phoneIp)) {
    return [];
  }
  const subnetPrefix = phoneIp.slice(0, phoneIp.lastIndexOf('.'));
  return [`${subnetPrefix}.1`, `${subnetPrefix}.254`, ...FLASHAIR_HOST_NAMES];
}

async function runWithZeroconf<Result>(operation: (zeroconf: Zeroconf) => Promise<Result>) {
  const zeroconf = new Zeroconf();
  try {
    return await operation(zeroconf);
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

async function verifyPermission(zeroconf: Zeroconf): Promise<void> {
  while ((await zeroconf.checkLocalNetworkAccess(RECORDER_SERVICE)) === 'denied') {
    // iOS also reports `denied` while its permission prompt is open, which makes the app inactive.
    if (AppState.currentState !== 'inactive') {
      throw new LocalNetworkDeniedError();
    }
  }
}

async function browseServices(zeroconf: Zeroconf, onAddress: (address: string) => void) {
  zeroconf.on('resolved', ({ ipv4, port }) => ipv4.forEach((ip) => onAddress(`${ip}:${port}`)));
  zeroconf.on('error', (error) => console.warn('Browsing mDNS services failed', error));
  zeroconf.scan(RECORDER_SERVICE);
  await new Promise((resolve) => setTimeout(resolve, BROWSE_DURATION_MS));
  zeroconf.stop();
}

export function createNativeLocalNetwork(): LocalNetwork {
  // Overlapping operations share one permission check and one binding.
  let operationCount = 0;
  let preparation: Promise<void> | null = null;

  return {
    async runOnLocalNetwork(operation) {
      operationCount += 1;
      try {
        preparation ??= runWithZeroconf(verifyPermission).then(bindToWifi);
        await preparation;
        return await operation();
      } finally {
        operationCount -= 1;
        if (operationCount === 0) {
          preparation = null;
          await unbindFromWifi();
        }
      }
    },

    async discoverAddresses(onAddress) {
      listHotspotAddresses(await getIpAddressAsync()).forEach((address) => onAddress(address));
      await runWithZeroconf((zeroconf) => browseServices(zeroconf, onAddress));
    },
  };
}
