import { EventEmitter } from 'node:events';

import { getIpAddressAsync } from 'expo-network';
import { AppState, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import Zeroconf from 'react-native-zeroconf';

import { LocalNetworkDeniedError } from '../local-network';
import { createNativeLocalNetwork } from './native-local-network';

jest.mock('expo-network', () => ({ getIpAddressAsync: jest.fn() }));
jest.mock('react-native-wifi-reborn', () => ({ forceWifiUsageWithOptions: jest.fn() }));
jest.mock('react-native-zeroconf', () => jest.fn());

const forceWifiUsage = jest.mocked(WifiManager.forceWifiUsageWithOptions);
const isAndroid = Platform.OS === 'android';

function createTestNetwork(phoneIp = '0.0.0.0') {
  const zeroconf = Object.assign(new EventEmitter(), {
    checkLocalNetworkAccess: jest.fn().mockResolvedValue('granted'),
    scan: jest.fn(),
    stop: jest.fn(),
    removeDeviceListeners: jest.fn(),
  });
  jest.mocked(Zeroconf).mockImplementation(() => zeroconf);
  jest.mocked(getIpAddressAsync).mockResolvedValue(phoneIp);
  const network = createNativeLocalNetwork();

  async function listAddresses() {
    const addresses: string[] = [];
    await Promise.all([
      network.discoverAddresses((address) => addresses.push(address)),
      jest.runAllTimersAsync(),
    ]);
    return addresses;
  }
  return { network, zeroconf, listAddresses };
}

function isBoundToWifi(): boolean {
  return forceWifiUsage.mock.lastCall?.[0] ?? false;
}

beforeEach(() => {
  jest.useFakeTimers();
  forceWifiUsage.mockReset();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('reports the address of a resolved mDNS service', async () => {
  const { zeroconf, listAddresses } = createTestNetwork();
  zeroconf.scan.mockImplementation(() =>
    zeroconf.emit('resolved', { ipv4: ['192.0.2.7'], port: 8080 }),
  );

  expect(await listAddresses()).toEqual(['192.0.2.7:8080']);
});

test('stops browsing when discovery ends', async () => {
  const { zeroconf, listAddresses } = createTestNetwork();

  await listAddresses();

  expect(zeroconf.stop).toHaveBeenCalled();
});

test("reports the likely gateways and FlashAir's host names on a private network", async () => {
  const { listAddresses } = createTestNetwork('192.168.4.2');

  expect(await listAddresses()).toEqual([
    '192.168.4.1',
    '192.168.4.254',
    'flashair',
    'flashair.local',
  ]);
});

test('reports no gateway on a public network', async () => {
  const { listAddresses } = createTestNetwork('203.0.113.9');

  expect(await listAddresses()).toEqual([]);
});

test('rejects when the permission is denied', async () => {
  const { network, zeroconf } = createTestNetwork();
  zeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');

  await expect(network.runOnLocalNetwork(jest.fn())).rejects.toBeInstanceOf(
    LocalNetworkDeniedError,
  );
});

test('checks again while the permission prompt is open', async () => {
  const { network, zeroconf } = createTestNetwork();
  AppState.currentState = 'inactive';
  zeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied');

  expect(await network.runOnLocalNetwork(async () => 'result')).toBe('result');
});

test('binds to Wi-Fi during an operation on Android only', async () => {
  const { network } = createTestNetwork();

  expect(await network.runOnLocalNetwork(async () => isBoundToWifi())).toBe(isAndroid);
});

test('keeps the binding when a nested operation ends', async () => {
  const { network } = createTestNetwork();

  const isBound = await network.runOnLocalNetwork(async () => {
    await network.runOnLocalNetwork(jest.fn());
    return isBoundToWifi();
  });

  expect(isBound).toBe(isAndroid);
});

test('unbinds after an operation fails', async () => {
  const { network } = createTestNetwork();

  await expect(
    network.runOnLocalNetwork(() => Promise.reject(new Error('failed'))),
  ).rejects.toThrow('failed');

  expect(isBoundToWifi()).toBe(false);
});

test('unbinds again when a binding completes after its operation has ended', async () => {
  const { network } = createTestNetwork();
  forceWifiUsage.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 60_000)));

  await Promise.all([network.runOnLocalNetwork(jest.fn()), jest.runAllTimersAsync()]);

  const requestedBindings = forceWifiUsage.mock.calls.map(([isBound]) => isBound);
  expect(requestedBindings).toEqual(isAndroid ? [true, false, false] : []);
});
