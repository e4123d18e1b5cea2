import type { SecureStorage } from '@/services/secureStorage';

/** Persists across page reloads, without encryption. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};
