import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Services } from '../services';

export const deviceCrypto: Pick<Services, 'createId' | 'computeSha256'> = {
  createId: () => randomUUID(),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
