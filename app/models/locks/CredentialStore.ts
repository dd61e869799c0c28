import isMatch from "lodash/isMatch"
import orderBy from "lodash/orderBy"

import { MAX_CONNECTION_COUNT } from "core/connections/poolRules"
import type { CredentialRepository, StoredCredential } from "core/storage/CredentialRepository"
import type { Database } from "core/storage/Database"
import { getLockKey } from "core/storage/storageKeys"
import { LockError } from "core/transport/LockError"

import type { LockModel } from "./LockModel"
import type { LockStore } from "./LockStore"

/** Keeps the keychain's credentials consistent with the lock records. */
export class CredentialStore {
  constructor(
    private readonly repository: CredentialRepository,
    private readonly database: Database,
    private readonly locks: LockStore,
  ) {}

  /** Throws `missing_credential` if the keychain has none for `lock`. */
  async getCredential(lock: LockModel): Promise<string> {
    const stored = await this.repository.get(lock.id)
    if (!stored) {
      throw new LockError("missing_credential", `no credential is stored for lockId ${lock.id}`)
    }
    if (!isMatch(lock.record, stored.access)) {
      this.applyNewAccess(lock, stored)
    }
    return stored.credential
  }

  /** The caller must close the session that uses the old credential. */
  replaceCredential(lock: LockModel, stored: StoredCredential): Promise<void> {
    return this.database.runExclusive(async () => {
      await this.repository.set(lock.id, stored)
      this.applyNewAccess(lock, stored)
    })
  }

  /** Caches the credentials that connect first, because Android's prompt blocks keychain reads. */
  async preloadRecent(): Promise<void> {
    const locks = orderBy(this.locks.all, (lock) => lock.record.lastUsedAt, "desc")
    for (const lock of locks.slice(0, MAX_CONNECTION_COUNT)) {
      await this.repository.get(lock.id)
    }
  }

  /** Deletes credentials left by an interrupted add or removal, or by an earlier install on iOS. */
  removeOrphans(): Promise<void> {
    return this.database.runExclusive(async () => {
      const keys = new Set(await this.database.getKeys())
      for (const lockId of await this.repository.getLockIds()) {
        if (!keys.has(getLockKey(lockId))) {
          await this.repository.remove(lockId)
        }
      }
    })
  }

  /** The new credential may read a different part of the log, so the cursor restarts. */
  private applyNewAccess(lock: LockModel, stored: StoredCredential): void {
    lock.credentialRevision += 1
    this.locks.report(lock, { ...stored.access, accessProblem: null, logCursor: 0 })
  }
}
