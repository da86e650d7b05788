import type { KeyValueStore } from '../../src/services/interfaces';

/** Runs before every operation. Throw to fail it, or return a promise to delay it. */
export type KeyValueHook = (operation: keyof KeyValueStore, key: string) => void | Promise<void>;

export interface MemoryKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  setHook(hook: KeyValueHook | undefined): void;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const items = new Map<string, string>();
  let hook: KeyValueHook | undefined;
  return {
    items,
    setHook(nextHook) {
      hook = nextHook;
    },
    async getItem(key) {
      await hook?.('getItem', key);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      await hook?.('setItem', key);
      items.set(key, value);
    },
  };
}
