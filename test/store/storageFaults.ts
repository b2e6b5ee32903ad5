/** Calls `listener` before each write and removal. Returns the function that restores `storage`. */
export function interceptWrites(storage, listener) {
  const { setString, removeKey } = storage;
  storage.setString = (key, value) => {
    listener(key, value);
    setString(key, value);
  };
  storage.removeKey = key => {
    listener(key, null);
    removeKey(key);
  };
  return () => Object.assign(storage, { setString, removeKey });
}

/** Returns an array that receives each later write. A removal has the value null. */
export function recordWrites(storage) {
  const writes = [];
  interceptWrites(storage, (key, value) => writes.push({ key, value }));
  return writes;
}

/** Makes each write and removal of `failingKey` throw. Returns the function that ends the fault. */
export function failWrites(storage, failingKey) {
  return interceptWrites(storage, key => {
    if (key === failingKey) {
      throw new Error(`scripted write of "${key}" failed`);
    }
  });
}
