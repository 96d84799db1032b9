const MEGABYTE = 1024 * 1024;
const MAX_READABLE_LENGTH = 2 * MEGABYTE;
const MAX_TOTAL_LENGTH = 6 * MEGABYTE;

/** An in-memory KeyValueStorage with the size limits of AsyncStorage on Android. */
export function createFakeStorage() {
  const values = new Map<string, string>();

  return {
    values,

    async getItem(key: string) {
      const value = values.get(key) ?? null;
      if (value !== null && value.length > MAX_READABLE_LENGTH) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },

    async setItem(key: string, value: string) {
      const nextValues = [...new Map(values).set(key, value).values()];
      if (nextValues.reduce((total, { length }) => total + length, 0) > MAX_TOTAL_LENGTH) {
        throw new Error('database or disk is full');
      }
      values.set(key, value);
    },

    async removeItem(key: string) {
      values.delete(key);
    },
  };
}
