import type { SecureStorage } from '@/services/secureStorage';

/** The keys that expo-secure-store accepts. */
const KEY_PATTERN = /^[\w.-]+$/;

export class MemorySecureStorage implements SecureStorage {
  private readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!KEY_PATTERN.test(key)) throw new Error(`key "${key}" does not match ${KEY_PATTERN}`);
    this.items.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
