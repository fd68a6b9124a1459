export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Unlike the keychain, a store on disk can list its keys. */
export interface DiskStore extends KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
}
