/** The part of async-storage's API that the repositories use. Each call is one transaction. */
export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

/** Called after each successful write, with the storage key and its new value. */
export type ChangeListener = (key: string, value: unknown) => void;
