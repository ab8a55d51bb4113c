import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function newId(): string {
  // Hermes has no global `crypto` for uuid to draw from.
  return v4({ random: getRandomBytes(16) });
}
