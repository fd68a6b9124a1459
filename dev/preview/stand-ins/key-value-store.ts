import type { KeyValueStore } from '@/device/key-value-store';

export function browserStore(name: string): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(`${name}/${key}`)),
    setItem: (key, value) => {
      localStorage.setItem(`${name}/${key}`, value);
      return Promise.resolve();
    },
    removeItem: (key) => {
      localStorage.removeItem(`${name}/${key}`);
      return Promise.resolve();
    },
  };
}
