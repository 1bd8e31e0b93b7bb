import EncryptedStorage from 'react-native-encrypted-storage';
import type { SecureStorage } from '../SecureStorage';

export const secureStorage: SecureStorage = {
  // On iOS the library resolves a missing key with undefined, despite its type.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
};
