/** A string store. A failed write changes nothing, and rejects with `StorageWriteError`. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the value of each of `keys`, in order, from one request. */
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Does nothing when `key` does not exist. */
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export async function getKeysWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
