/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  /** Resolves with null when `key` is absent, and rejects when the read fails. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
