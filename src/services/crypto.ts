import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { CryptoService } from './types';

const SALT_BYTE_COUNT = 16;

export const deviceCrypto: CryptoService = {
  createId: () => randomUUID().toLowerCase(),
  async createSalt() {
    // The synchronous getRandomBytes can fall back to Math.random in development.
    const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
