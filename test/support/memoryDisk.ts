/** The phone's stores, in memory. Hand the same one to a second app to restart it. */
export function memoryDisk() {
  const items = new Map();
  let secret = null;
  return {
    storage: {
      getItem: async key => items.get(key) ?? null,
      setItem: async (key, value) => {
        items.set(key, value);
      },
      removeItem: async key => {
        items.delete(key);
      },
    },
    sharing: { forgetFiles: async () => {} },
    tokens: {
      read: async () => secret,
      write: async value => {
        secret = value;
      },
      clear: async () => {
        secret = null;
      },
    },
  };
}
