import mapKeys from "lodash/mapKeys"
import mapValues from "lodash/mapValues"
import pickBy from "lodash/pickBy"
import PQueue from "p-queue"
import type { z } from "zod"

import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import type { KeyValueStorage } from "./KeyValueStorage"
import { StorageError, wrapStorageFailure } from "./StorageError"
import { getArchiveKey } from "./storageKeys"
import { decodeStoredValue, encodeStoredValue } from "./storedValue"

/**
 * Versioned, validated JSON over a `KeyValueStorage`. A value that fails validation is never
 * overwritten. Every write, with the reads that it depends on, belongs inside `runExclusive`.
 */
export class Database {
  private readonly queue = new PQueue({ concurrency: 1 })
  private readonly unreadableKeys = new Set<string>()
  private readonly unreadableKeyChanges = new Emitter<string[]>()
  /** Each page of a log sync reads the value that the previous page wrote, which is slow to decode. */
  private lastWrite: { entries: Record<string, unknown>; texts: Record<string, string> } | null =
    null

  constructor(private readonly storage: KeyValueStorage) {}

  subscribeToUnreadableKeys(listener: (keys: string[]) => void): Unsubscribe {
    return this.unreadableKeyChanges.subscribe(listener)
  }

  /** Runs `task` after all earlier tasks have settled. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.add(task)
  }

  getKeys(): Promise<string[]> {
    return wrapStorageFailure("read_failed", () => this.storage.getAllKeys())
  }

  isUnreadable(key: string): boolean {
    return this.unreadableKeys.has(key)
  }

  /** Returns the valid values under `keys`, and reports the keys of invalid ones. */
  async readMany<Data>(keys: string[], schema: z.ZodType<Data>): Promise<Data[]> {
    const values: Data[] = []
    for (const [key, text] of Object.entries(await this.readTexts(keys))) {
      const value =
        text === this.lastWrite?.texts[key]
          ? (this.lastWrite.entries[key] as Data)
          : decodeStoredValue(text, schema)
      if (value !== null) {
        values.push(value)
      } else if (!this.isUnreadable(key)) {
        this.unreadableKeys.add(key)
        this.unreadableKeyChanges.emit([...this.unreadableKeys])
      }
    }
    return values
  }

  /** Returns null if the value is absent or invalid. `isUnreadable` tells which. */
  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | null> {
    const [value] = await this.readMany([key], schema)
    return value ?? null
  }

  /** Writes all `entries` in one transaction. The caller must not mutate them afterwards. */
  async write(entries: Record<string, unknown>): Promise<void> {
    const unreadableKey = Object.keys(entries).find((key) => this.isUnreadable(key))
    if (unreadableKey !== undefined) {
      throw new StorageError("unreadable", `refusing to overwrite unreadable key ${unreadableKey}`)
    }
    const texts = mapValues(entries, encodeStoredValue)
    await wrapStorageFailure("write_failed", () => this.storage.setMany(texts))
    this.lastWrite = { entries, texts }
  }

  async remove(keys: string[]): Promise<void> {
    await wrapStorageFailure("write_failed", () => this.storage.removeMany(keys))
    keys.forEach((key) => this.unreadableKeys.delete(key))
    this.unreadableKeyChanges.emit([...this.unreadableKeys])
  }

  /** Moves each unreadable value to an archive key, so that its own key accepts writes again. */
  async archiveUnreadableValues(archivedAt: number): Promise<void> {
    const keys = [...this.unreadableKeys]
    const copies = mapKeys(await this.readTexts(keys), (_, key) => getArchiveKey(key, archivedAt))
    await wrapStorageFailure("write_failed", () => this.storage.setMany(copies))
    await this.remove(keys)
  }

  private async readTexts(keys: string[]): Promise<Record<string, string>> {
    const texts = await wrapStorageFailure("read_failed", () => this.storage.getMany(keys))
    return pickBy(texts, (text) => text !== null)
  }
}
