import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import { StorageFaults } from "./StorageFaults"

export interface StorageAccess {
  operation: "read" | "write" | "remove"
  /** The value read or written for each key. Null for a missing or removed key. */
  entries: Record<string, string | null>
}

/** The contents, faults and observers behind both fake storages. */
export class MemoryStorage {
  /** Direct access for seeding and inspection. It bypasses faults and observers. */
  readonly entries: Map<string, string>
  readonly faults = new StorageFaults()
  private readonly accesses = new Emitter<StorageAccess>()

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries))
  }

  /** Returns a copy of the contents, in the form that the constructor takes. */
  getSnapshot(): Record<string, string> {
    return Object.fromEntries(this.entries)
  }

  /** Reports each successful access to values, after it has taken effect. */
  subscribeToAccess(listener: (access: StorageAccess) => void): Unsubscribe {
    return this.accesses.subscribe(listener)
  }

  protected readKeys(): Promise<string[]> {
    return this.faults.runOperation("read", () => [...this.entries.keys()])
  }

  protected readEntries(keys: string[]): Promise<Record<string, string | null>> {
    return this.faults.runOperation("read", () => {
      const entries = Object.fromEntries(keys.map((key) => [key, this.entries.get(key) ?? null]))
      this.accesses.emit({ operation: "read", entries })
      return entries
    })
  }

  protected writeEntries(entries: Record<string, string>): Promise<void> {
    return this.faults.runOperation("write", () => {
      for (const [key, value] of Object.entries(entries)) {
        this.entries.set(key, value)
      }
      this.accesses.emit({ operation: "write", entries })
    })
  }

  protected removeEntries(keys: string[]): Promise<void> {
    return this.faults.runOperation("write", () => {
      for (const key of keys) {
        this.entries.delete(key)
      }
      const entries = Object.fromEntries(keys.map((key) => [key, null]))
      this.accesses.emit({ operation: "remove", entries })
    })
  }
}
