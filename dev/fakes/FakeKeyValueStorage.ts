import type { KeyValueStorage } from "core/storage/KeyValueStorage"

import { MemoryStorage } from "./MemoryStorage"

export class FakeKeyValueStorage extends MemoryStorage implements KeyValueStorage {
  getAllKeys(): Promise<string[]> {
    return this.readKeys()
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.readEntries(keys)
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.writeEntries(entries)
  }

  removeMany(keys: string[]): Promise<void> {
    return this.removeEntries(keys)
  }
}
