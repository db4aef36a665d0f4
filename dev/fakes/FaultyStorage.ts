import type { KeyValueStorage } from '@/storage/keyValueStorage';

type StorageCall = { callIndex: number; isWrite: boolean; keys: string[] };

/** Wraps a storage and rejects the calls that shouldFail selects. */
export class FaultyStorage implements KeyValueStorage {
  readonly calls: StorageCall[] = [];
  shouldFail: ((call: StorageCall) => boolean) | null = null;
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async getItem(key: string): Promise<string | null> {
    this.recordCall(false, [key]);
    return this.storage.getItem(key);
  }

  async getAllKeys(): Promise<string[]> {
    this.recordCall(false, []);
    return this.storage.getAllKeys();
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.recordCall(true, Object.keys(entries));
    return this.storage.setMany(entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    this.recordCall(true, keys);
    return this.storage.removeMany(keys);
  }

  private recordCall(isWrite: boolean, keys: string[]): void {
    const call = { callIndex: this.calls.length, isWrite, keys };
    this.calls.push(call);
    if (this.shouldFail?.(call)) {
      throw new Error(`Injected storage failure at callIndex=${call.callIndex}, keys=[${keys}]`);
    }
  }
}
