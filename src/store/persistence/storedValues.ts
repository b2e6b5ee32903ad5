import { z } from 'zod/v3';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { STORAGE_SCHEMAS, type StorageKey, type StoredValues } from './storageSchemas';

const FORMAT_VERSION = 1;
const STORAGE_KEYS = Object.keys(STORAGE_SCHEMAS) as StorageKey[];

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export class StorageReadError extends Error {}
export class StorageWriteError extends Error {}

/** Returns null when `key` is absent. Throws `StorageReadError` for any value that is not valid. */
export function readStoredValue<Key extends StorageKey>(
  storage: KeyValueStorage,
  key: Key,
): StoredValues[Key] | null {
  try {
    const json = storage.getString(key);
    if (json === undefined) {
      return null;
    }
    return STORAGE_SCHEMAS[key].parse(envelopeSchema.parse(JSON.parse(json)).data);
  } catch (error) {
    throw new StorageReadError(`cannot read "${key}" as format ${FORMAT_VERSION}: ${error}`);
  }
}

/**
 * Throws `ZodError` for `data` that the next launch could not read. `stepHistory` is exempt: the
 * replay builds it from validated inputs, and the check would cost more than the write.
 */
export function writeStoredValue<Key extends StorageKey>(
  storage: KeyValueStorage,
  key: Key,
  data: StoredValues[Key],
): void {
  if (key !== 'stepHistory') {
    STORAGE_SCHEMAS[key].parse(data);
  }
  try {
    storage.setString(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  } catch (error) {
    throw new StorageWriteError(`cannot write "${key}": ${error}`);
  }
}

export function removeStoredValues(storage: KeyValueStorage, keys = STORAGE_KEYS): void {
  for (const key of keys) {
    try {
      storage.removeKey(key);
    } catch (error) {
      throw new StorageWriteError(`cannot remove "${key}": ${error}`);
    }
  }
}
