import { z } from "zod"

import { lockAccessSchema } from "core/locks/lock"

import type { CredentialStorage } from "./CredentialStorage"
import { wrapStorageFailure } from "./StorageError"
import { decodeStoredValue, encodeStoredValue } from "./storedValue"

/**
 * `access` repeats fields of the lock's record. The two are separate writes, so if the app is
 * killed between them, the copy beside the credential is the correct one.
 */
const storedCredentialSchema = z.object({ credential: z.string(), access: lockAccessSchema })

export type StoredCredential = z.infer<typeof storedCredentialSchema>

/** The credentials in the keychain. Reads are slow on Android, so each is read once and cached. */
export class CredentialRepository {
  private readonly cache = new Map<string, StoredCredential>()

  constructor(private readonly storage: CredentialStorage) {}

  /** Returns null if the credential is absent or invalid. */
  async get(lockId: string): Promise<StoredCredential | null> {
    if (!this.cache.has(lockId)) {
      const text = await wrapStorageFailure("read_failed", () => this.storage.getSecret(lockId))
      const stored = text === null ? null : decodeStoredValue(text, storedCredentialSchema)
      // `set` may have cached a newer credential during the read.
      if (stored && !this.cache.has(lockId)) {
        this.cache.set(lockId, stored)
      }
    }
    return this.cache.get(lockId) ?? null
  }

  async set(lockId: string, stored: StoredCredential): Promise<void> {
    const text = encodeStoredValue(stored)
    await wrapStorageFailure("write_failed", () => this.storage.setSecret(lockId, text))
    this.cache.set(lockId, stored)
  }

  async remove(lockId: string): Promise<void> {
    this.cache.delete(lockId)
    await wrapStorageFailure("write_failed", () => this.storage.removeSecret(lockId))
  }

  getLockIds(): Promise<string[]> {
    return wrapStorageFailure("read_failed", () => this.storage.getLockIds())
  }
}
