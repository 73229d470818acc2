import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { ComputeSha256 } from '../sha256';

export const computeNativeSha256: ComputeSha256 = (bytes) =>
  digest(CryptoDigestAlgorithm.SHA256, bytes);
