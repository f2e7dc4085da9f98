import type {KeyValueStorage} from '@/shared/services/KeyValueStorage';

export const storage: KeyValueStorage = {
  getItem: key => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(localStorage.removeItem(key)),
};
