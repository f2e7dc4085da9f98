import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

/** One keychain entry per key. An entry is readable in the background and never leaves the device. */
export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
