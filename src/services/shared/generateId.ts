import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function generateId(): string {
  // Hermes has no global `crypto` for uuid to use.
  return v4({ rng: () => getRandomBytes(16) });
}
