/** A store that lasts as long as its device, and so outlives a restart of the app. */
export function createMemoryStore() {
  const items = new Map<string, string>();
  return {
    getAllKeys: async () => [...items.keys()],
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: jest.fn(async (key: string) => void items.delete(key)),
    /** Every key and value as one text, to search for what was kept or left behind. */
    contents: () => [...items].flat().join('\n'),
  };
}
