/** In-memory KeyValueStorage. Its fields can be changed at any time to inject faults. */
export function createMemoryStorage(initialEntries = {}) {
  const waitForDelay = delayMs =>
    delayMs > 0
      ? new Promise(resolve => setTimeout(resolve, delayMs))
      : undefined;

  const storage = {
    entries: {...initialEntries},
    shouldRejectReads: false,
    shouldRejectWrites: false,
    readDelayMs: 0,
    writeDelayMs: 0,

    async getItem(key) {
      await waitForDelay(storage.readDelayMs);
      if (storage.shouldRejectReads) {
        throw new Error(`Read of key "${key}" rejected`);
      }
      return storage.entries[key] ?? null;
    },
    async setItem(key, value) {
      await waitForDelay(storage.writeDelayMs);
      if (storage.shouldRejectWrites) {
        throw new Error(`Write of key "${key}" rejected`);
      }
      storage.entries[key] = value;
    },
    async removeItem(key) {
      delete storage.entries[key];
    },
  };
  return storage;
}
