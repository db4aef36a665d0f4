import type { KeyValueStorage } from '@/storage/keyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }
}
