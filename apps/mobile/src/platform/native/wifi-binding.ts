import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

const BIND_TIMEOUT_MS = 3000;
const BINDING_OPTIONS = { noInternet: true };

let isBindingRequested = false;

async function requestBinding(): Promise<void> {
  await WifiManager.forceWifiUsageWithOptions(true, BINDING_OPTIONS);
  // The request stays pending while Wi-Fi is down, so it can complete after `unbindFromWifi`.
  if (!isBindingRequested) {
    await WifiManager.forceWifiUsageWithOptions(false, BINDING_OPTIONS);
  }
}

/**
 * Routes all of the app's new connections over Wi-Fi. Android otherwise prefers mobile data to a
 * hotspot that has no internet access; iOS routes local addresses correctly by itself.
 */
export async function bindToWifi(): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  isBindingRequested = true;
  await Promise.race([
    requestBinding(),
    new Promise((resolve) => setTimeout(resolve, BIND_TIMEOUT_MS)),
  ]);
}

export async function unbindFromWifi(): Promise<void> {
  if (isBindingRequested) {
    isBindingRequested = false;
    await WifiManager.forceWifiUsageWithOptions(false, BINDING_OPTIONS);
  }
}
