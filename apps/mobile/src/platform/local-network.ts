import { UserFacingError } from './user-facing-error';

export class LocalNetworkDeniedError extends UserFacingError {
  constructor() {
    super('Earmark needs local network access to reach your recorder. Allow it in Settings.');
  }
}

export interface LocalNetwork {
  /**
   * Runs `operation` while requests are routed over Wi-Fi, even if it has no internet access.
   * Rejects with `LocalNetworkDeniedError` when the user has refused the permission.
   */
  runOnLocalNetwork: <Result>(operation: () => Promise<Result>) => Promise<Result>;
  /** Reports each `host` or `host:port` that may be a recorder, and resolves when discovery ends. */
  discoverAddresses: (onAddress: (address: string) => void) => Promise<void>;
}
