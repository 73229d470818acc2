import { UserFacingError } from '@/platform/user-facing-error';

const MESSAGES_BY_KIND = {
  unreachable:
    "Can't reach the recorder. Check that it's on and on the same Wi-Fi, or join its hotspot in your phone's Wi-Fi settings.",
  invalidResponse: 'The device answered, but not like a recorder that Earmark supports.',
  pairingRefused: 'The recorder refused to pair. Put it in pairing mode and try again.',
  unpaired: 'The recorder is no longer paired with this phone. Pair it again.',
  busy: 'The recorder is busy. Try again when it has stopped recording.',
  fileUnavailable: "The recorder couldn't send this file.",
  sizeMismatch: "The file's size doesn't match the recorder's list. It may still be recording.",
};

type DeviceErrorKind = keyof typeof MESSAGES_BY_KIND;

export class DeviceError extends UserFacingError {
  readonly kind: DeviceErrorKind;

  /** `cause` holds the technical detail. */
  constructor(kind: DeviceErrorKind, cause?: unknown) {
    super(MESSAGES_BY_KIND[kind], { cause });
    this.kind = kind;
  }
}

export function isDeviceError(error: unknown, ...kinds: DeviceErrorKind[]): boolean {
  return error instanceof DeviceError && kinds.includes(error.kind);
}
