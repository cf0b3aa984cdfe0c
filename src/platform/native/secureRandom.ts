/* global crypto */
// Hermes has no `crypto`. This module defines it, with the system's generator.
import 'react-native-get-random-values';
import type { SecureRandom } from '../secureRandom';

export const secureRandom: SecureRandom = {
  getRandomValues: bytes => crypto.getRandomValues(bytes),
};
