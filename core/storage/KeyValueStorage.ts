export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>
  /** A key without a value maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>
  /** Removes all keys in one transaction. */
  removeMany(keys: string[]): Promise<void>
}
