import { type LocalNetwork, LocalNetworkDeniedError } from '@/platform/local-network';

interface FakeLocalNetwork extends LocalNetwork {
  addresses: string[];
  isAccessGranted: boolean;
}

/** Discovers exactly `addresses`, without any network traffic. */
export function createFakeLocalNetwork(addresses: string[]): FakeLocalNetwork {
  const localNetwork: FakeLocalNetwork = {
    addresses,
    isAccessGranted: true,
    runOnLocalNetwork: (operation) =>
      localNetwork.isAccessGranted ? operation() : Promise.reject(new LocalNetworkDeniedError()),
    discoverAddresses: async (onAddress) =>
      localNetwork.addresses.forEach((address) => onAddress(address)),
  };
  return localNetwork;
}
