import orderBy from "lodash/orderBy"
import { compareStructural, computed, makeObservable, observable, runInAction } from "mobx"

import { translate } from "app/i18n/translate"
import type { ActivityStore } from "app/models/activity/ActivityStore"
import type { SyncStore } from "app/models/connections/SyncStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { StorageStore } from "app/models/system/StorageStore"
import type { TimeStore } from "app/models/system/TimeStore"
import {
  combineStatuses,
  findShareOfGrant,
  getSharedLockStatus,
  isRevocationUndelivered,
  type IssuedShare,
  issuedShareSchema,
  type SharedLock,
  type SharedLockStatus,
} from "core/sharing/issuedShare"
import type { Database } from "core/storage/Database"
import { getShareKey, isShareKey } from "core/storage/storageKeys"
import { isLockError } from "core/transport/LockError"
import type { LockTransport } from "core/transport/LockTransport"
import type { Grant, LogEntry } from "core/transport/lockTypes"

export interface SharedLockState {
  serial: string
  name: string
  status: SharedLockStatus
  /** The revocation is pending because the lock has no room to record it. */
  isRevocationRefused: boolean
  /** Undefined if the lock has been removed from this phone. */
  lock: LockModel | undefined
}

export interface ShareState {
  status: SharedLockStatus
  locks: SharedLockState[]
}

interface ShareEntry {
  share: IssuedShare
  sharedLock: SharedLock
}

/** The shares that this phone has issued, and the delivery of their revocations. */
export class IssuedShareStore {
  private readonly sharesById = observable.map<string, IssuedShare>([], { deep: false })
  private readonly refusedShareIds = observable.set<string>()

  constructor(
    private readonly transport: LockTransport,
    private readonly database: Database,
    private readonly time: TimeStore,
    private readonly locks: LockStore,
    private readonly sync: SyncStore,
    private readonly activity: ActivityStore,
    private readonly storage: StorageStore,
  ) {
    makeObservable(this, { all: computed })
    sync.addDelivery((lock, bleId) => this.deliverRevocations(lock, bleId))
  }

  /** Newest first. */
  get all(): IssuedShare[] {
    return orderBy([...this.sharesById.values()], "createdAt", "desc")
  }

  findById(issuedShareId: string): IssuedShare | undefined {
    return this.sharesById.get(issuedShareId)
  }

  getStatus(share: IssuedShare, sharedLock: SharedLock): SharedLockStatus {
    const lock = this.locks.findBySerial(sharedLock.serial)
    return getSharedLockStatus(share, sharedLock, lock?.record, this.time.getWallTimeMs())
  }

  /** An observer runs again when the state changes, and not on every tick of the clock. */
  getState(share: IssuedShare): ShareState {
    return computed(() => this.computeState(share), { equals: compareStructural }).get()
  }

  /** The shares whose entry for `lock` has `status`. */
  findByStatus(lock: LockModel, status: SharedLockStatus): ShareEntry[] {
    return this.findEntries(lock).filter(
      ({ share, sharedLock }) => this.getStatus(share, sharedLock) === status,
    )
  }

  async load(): Promise<void> {
    const keys = (await this.database.getKeys()).filter(isShareKey)
    const shares = await this.database.readMany(keys, issuedShareSchema)
    runInAction(() => this.sharesById.replace(shares.map((share) => [share.id, share] as const)))
  }

  add(share: IssuedShare): Promise<void> {
    return this.database.runExclusive(async () => {
      await this.write(share)
      runInAction(() => this.sharesById.set(share.id, share))
    })
  }

  /** Removes the record only. It does not end the access. */
  remove(share: IssuedShare): Promise<void> {
    return this.database.runExclusive(async () => {
      await this.database.remove([getShareKey(share.id)])
      runInAction(() => this.sharesById.delete(share.id))
    })
  }

  /** Stores the request. Each lock receives it when this phone next connects to that lock. */
  async revoke(share: IssuedShare): Promise<void> {
    await this.update(share.id, { isRevocationRequested: true })
    for (const { serial } of share.locks) {
      const lock = this.locks.findBySerial(serial)
      if (lock) {
        this.sync.requestSync(lock)
      }
    }
  }

  /** Call it once `lock` has confirmed the revocation of a share that this phone issued. */
  handleGrantRevocation(lock: LockModel, grant: Grant): void {
    const liveShares = (["active", "revocation_pending"] as const)
      .flatMap((status) => this.findByStatus(lock, status))
      .map(({ share }) => share)
    const share = findShareOfGrant(liveShares, grant)
    if (share) {
      this.markRevoked(share.id, lock)
    }
  }

  private findEntries(lock: LockModel): ShareEntry[] {
    return this.all.flatMap((share) => {
      const sharedLock = share.locks.find(({ serial }) => serial === lock.serial)
      return sharedLock ? { share, sharedLock } : []
    })
  }

  private computeState(share: IssuedShare): ShareState {
    const locks = share.locks.map((sharedLock) => {
      const { serial } = sharedLock
      const lock = this.locks.findBySerial(serial)
      const name = lock?.record.name ?? sharedLock.name
      const status = this.getStatus(share, sharedLock)
      const isRevocationRefused =
        status === "revocation_pending" && this.refusedShareIds.has(sharedLock.shareId)
      return { serial, name, lock, status, isRevocationRefused }
    })
    return { status: combineStatuses(locks.map(({ status }) => status)), locks }
  }

  private async deliverRevocations(lock: LockModel, bleId: string): Promise<void> {
    const entries = this.findEntries(lock).filter(({ share, sharedLock }) =>
      isRevocationUndelivered(share, sharedLock, lock.record),
    )
    for (const { share, sharedLock } of entries) {
      try {
        const logEntry = await this.transport.revokeShare(
          bleId,
          sharedLock.shareId,
          share.expiresAt,
        )
        this.recordRevocation(lock, share, logEntry)
        this.markRevoked(share.id, lock)
      } catch (error) {
        // The revocation stays pending, and the rest of the sync goes on.
        if (!isLockError(error, "table_full")) {
          throw error
        }
        runInAction(() => this.refusedShareIds.add(sharedLock.shareId))
      }
    }
  }

  private recordRevocation(lock: LockModel, share: IssuedShare, logEntry: LogEntry | null): void {
    if (logEntry) {
      const detail = share.recipient
        ? translate("events.accessRevoked", { label: share.recipient })
        : translate("events.shareRevoked")
      const event = { action: "settings", result: "ok", source: "app", detail, logEntry } as const
      this.activity.recordAction(lock, event)
    }
  }

  /** Applies before it is stored, or else a failed write would make each sync resend the request. */
  private markRevoked(issuedShareId: string, { serial }: LockModel): void {
    const locks = this.findById(issuedShareId)?.locks.map((entry) =>
      entry.serial === serial ? { ...entry, isRevoked: true } : entry,
    )
    this.assignFields(issuedShareId, { locks })
    void this.storage.runRetryable(getShareKey(issuedShareId), () => this.update(issuedShareId, {}))
  }

  /** Applies `fields` only after they are stored. Does nothing if the share was removed. */
  private update(issuedShareId: string, fields: Partial<IssuedShare>): Promise<void> {
    return this.database.runExclusive(async () => {
      const share = this.findById(issuedShareId)
      if (share) {
        await this.write({ ...share, ...fields })
        this.assignFields(issuedShareId, fields)
      }
    })
  }

  private assignFields(issuedShareId: string, fields: Partial<IssuedShare>): void {
    const share = this.findById(issuedShareId)
    if (share) {
      runInAction(() => this.sharesById.set(share.id, { ...share, ...fields }))
    }
  }

  private write(share: IssuedShare): Promise<void> {
    return this.database.write({ [getShareKey(share.id)]: share })
  }
}
