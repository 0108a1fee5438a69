/** Small flags that are no loss if they disappear. The user's data belongs in the database. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
