import uniqueId from "lodash/uniqueId"
import xor from "lodash/xor"
import { action, makeObservable, observable, observableRef } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import { MAX_GROUP_COUNT } from "core/groups/group"
import type { SharePayload } from "core/sharing/sharePayload"
import { getSearchKey } from "core/utils/textKeys"

import { compareAccess, type CurrentAccess } from "./compareAccess"

export type ImportStores = Pick<AppStores, "groups" | "locks" | "shareImport">

/** A shared lock that this phone already has. */
export interface PresentLock {
  lock: LockModel
  payload: SharePayload
  currentAccess: CurrentAccess
}

/** A parsed share and the user's choices for importing it. */
export class ImportDraft {
  readonly id = uniqueId()
  readonly newPayloads: SharePayload[] = []
  readonly presentLocks: PresentLock[] = []
  /** The shared group's name, if this phone has no such group and can hold another. */
  readonly newGroupName: string | null
  /** Takes precedence over `groupId`. */
  shouldCreateGroup: boolean
  groupId: string | null
  locksToUpdate: PresentLock[]

  constructor(
    private readonly stores: ImportStores,
    readonly payloads: readonly SharePayload[],
  ) {
    const { groups, locks } = stores
    for (const payload of payloads) {
      const lock = locks.findBySerial(payload.serial)
      if (lock) {
        this.presentLocks.push({ lock, payload, currentAccess: compareAccess(lock, payload) })
      } else {
        this.newPayloads.push(payload)
      }
    }
    this.locksToUpdate = this.presentLocks.filter(
      ({ currentAccess }) => currentAccess === "ended" || currentAccess === "notLonger",
    )

    const { groupName } = this.terms
    const groupKey = groupName && getSearchKey(groupName)
    this.groupId = groups.all.find(({ name }) => getSearchKey(name) === groupKey)?.id ?? null
    const canCreateGroup = this.groupId === null && groups.all.length < MAX_GROUP_COUNT
    this.newGroupName = canCreateGroup ? groupName : null
    this.shouldCreateGroup = this.newGroupName !== null

    makeObservable(this, {
      shouldCreateGroup: observable,
      groupId: observable,
      locksToUpdate: observableRef,
      setFields: action,
      toggleUpdate: action,
    })
  }

  /** The fields that all payloads of one share have in common. */
  get terms(): { sharer: string; expiresAt: number | null; groupName: string | null } {
    const { sharer = "", expiresAt = null, groupName = null } = this.payloads[0] ?? {}
    return { sharer, expiresAt, groupName }
  }

  get replacesPinAccess(): boolean {
    return this.locksToUpdate.some(({ currentAccess }) => currentAccess === "pin")
  }

  get outcome(): "add" | "update" | "keep" {
    if (this.newPayloads.length > 0) {
      return "add"
    }
    return this.locksToUpdate.length > 0 ? "update" : "keep"
  }

  setFields(fields: Partial<Pick<ImportDraft, "shouldCreateGroup" | "groupId">>): void {
    Object.assign(this, fields)
  }

  toggleUpdate(presentLock: PresentLock): void {
    this.locksToUpdate = xor(this.locksToUpdate, [presentLock])
  }

  /** Returns every lock of the share, whether it was added, updated or left unchanged. */
  async importShare(): Promise<LockModel[]> {
    const { locks, shareImport } = this.stores
    const payloads = [...this.newPayloads, ...this.locksToUpdate.map(({ payload }) => payload)]
    if (this.shouldCreateGroup && this.newGroupName !== null && this.outcome === "add") {
      await this.importIntoNewGroup(payloads, this.newGroupName)
    } else {
      await shareImport.importLocks(payloads, this.groupId)
    }
    return this.payloads.flatMap(({ serial }) => locks.findBySerial(serial) ?? [])
  }

  private async importIntoNewGroup(payloads: SharePayload[], groupName: string): Promise<void> {
    const { groups, shareImport } = this.stores
    const groupId = await groups.create(groupName, null)
    try {
      await shareImport.importLocks(payloads, groupId)
    } catch (error) {
      await groups.remove(groupId)
      throw error
    }
  }
}
