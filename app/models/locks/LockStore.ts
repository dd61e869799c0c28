import sortBy from "lodash/sortBy"
import { computed, makeObservable, observable, runInAction } from "mobx"

import type { StorageStore } from "app/models/system/StorageStore"
import { type Lock, lockSchema, MAX_LOCK_COUNT, MAX_LOCK_NAME_LENGTH } from "core/locks/lock"
import type { CredentialRepository, StoredCredential } from "core/storage/CredentialRepository"
import type { Database } from "core/storage/Database"
import { getActivityKey, getLockKey, isLockKey } from "core/storage/storageKeys"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"
import { getSortKey } from "core/utils/textKeys"
import { InputError } from "core/validation/InputError"
import { parseName } from "core/validation/parseName"

import { type LockContext, LockModel } from "./LockModel"

export interface LockChange {
  lock: LockModel
  fields: Partial<Lock>
}

export interface NewLock {
  record: Lock
  credential: StoredCredential
}

/** The added locks and their stored records. */
export class LockStore {
  private readonly locksById = observable.map<string, LockModel>([], { deep: false })
  private readonly removals = new Emitter<LockModel>()

  constructor(
    private readonly database: Database,
    private readonly credentials: CredentialRepository,
    private readonly storage: StorageStore,
    private readonly context: LockContext,
  ) {
    makeObservable(this, { all: computed, sortedByName: computed })
  }

  get all(): LockModel[] {
    return [...this.locksById.values()]
  }

  get sortedByName(): LockModel[] {
    return sortBy(this.all, [(lock) => getSortKey(lock.record.name), (lock) => lock.record.serial])
  }

  findById(lockId: string): LockModel | undefined {
    return this.locksById.get(lockId)
  }

  getById(lockId: string): LockModel {
    const lock = this.findById(lockId)
    if (!lock) {
      throw new Error(`no lock has lockId ${lockId}`)
    }
    return lock
  }

  findBySerial(serial: string): LockModel | undefined {
    return this.all.find((lock) => lock.record.serial === serial)
  }

  subscribeToRemovals(listener: (lock: LockModel) => void): Unsubscribe {
    return this.removals.subscribe(listener)
  }

  async load(): Promise<void> {
    const keys = (await this.database.getKeys()).filter(isLockKey)
    this.insert(await this.database.readMany(keys, lockSchema))
  }

  /** Throws an `InputError` if locks with these `serials` cannot be added. */
  assertCanAdd(serials: string[]): void {
    if (serials.some((serial) => this.findBySerial(serial))) {
      throw new InputError("duplicate_lock", "a lock with this serial is already stored")
    }
    const lockCount = this.locksById.size + serials.length
    if (lockCount > MAX_LOCK_COUNT) {
      const message = `lock count ${lockCount} exceeds ${MAX_LOCK_COUNT}`
      throw new InputError("too_many_locks", message, MAX_LOCK_COUNT)
    }
  }

  /**
   * Adds all of `newLocks` or none. Credentials are written first: one without a record is deleted
   * at the next launch, whereas a record without a credential would be a half-added lock.
   */
  add(newLocks: NewLock[]): Promise<void> {
    return this.database.runExclusive(async () => {
      const records = newLocks.map(({ record }) => record)
      this.assertCanAdd(records.map((record) => record.serial))
      for (const { record, credential } of newLocks) {
        await this.credentials.set(record.id, credential)
      }
      await this.database.write(createEntries(records))
      this.insert(records)
    })
  }

  /** Deletes the lock's record, activity and credential. */
  async remove(lock: LockModel): Promise<void> {
    await this.database.runExclusive(async () => {
      await this.database.remove([getLockKey(lock.id), getActivityKey(lock.id)])
      runInAction(() => this.locksById.delete(lock.id))
    })
    this.removals.emit(lock)
    await this.storage.runRetryable(`credential:${lock.id}`, () => this.credentials.remove(lock.id))
  }

  async rename(lock: LockModel, text: string): Promise<void> {
    await this.update([{ lock, fields: { name: parseName(text, MAX_LOCK_NAME_LENGTH) } }])
  }

  /** For a user's edits: applies `changes` only after they are stored. */
  update(changes: LockChange[]): Promise<void> {
    return this.database.runExclusive(() => this.commit(changes))
  }

  /** For facts that hold whether or not they are stored: applies `fields` now and stores them after. */
  report(lock: LockModel, fields: Partial<Lock>): void {
    lock.assignFields(fields)
    void this.storage.runRetryable(getLockKey(lock.id), () => this.update([{ lock, fields: {} }]))
  }

  /**
   * Writes `changes` and `otherEntries` in one transaction, then applies the changes. Changes to
   * removed locks are dropped. Call it inside `Database.runExclusive`.
   */
  async commit(changes: LockChange[], otherEntries: Record<string, unknown> = {}): Promise<void> {
    const records = changes
      .filter(({ lock }) => this.locksById.has(lock.id))
      .map(({ lock, fields }) => ({ ...lock.record, ...fields }))
    await this.database.write({ ...createEntries(records), ...otherEntries })
    runInAction(() => {
      for (const { lock, fields } of changes) {
        lock.assignFields(fields)
      }
    })
  }

  private insert(records: Lock[]): void {
    const locks = records.map((record) => new LockModel(record, this.context))
    runInAction(() =>
      this.locksById.merge(locks.map((lock): [string, LockModel] => [lock.id, lock])),
    )
  }
}

function createEntries(records: Lock[]): Record<string, Lock> {
  return Object.fromEntries(records.map((record) => [getLockKey(record.id), record]))
}
