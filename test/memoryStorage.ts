import type { KeyValueStorage } from '../src/services/KeyValueStorage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(entries);
  return {
    values,
    getString: key => values.get(key),
    setString(key, value) {
      values.set(key, value);
    },
    removeKey(key) {
      values.delete(key);
    },
  };
}
