import type { DiskStore } from '@/device/key-value-store';

export function browserStore(name: string): DiskStore {
  return {
    getAllKeys: () => {
      const keys = Object.keys(localStorage).filter((key) => key.startsWith(`${name}/`));
      return Promise.resolve(keys.map((key) => key.replace(`${name}/`, '')));
    },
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
