import { computed, makeObservable, observableRef, runInAction } from "mobx"
import { nanoid } from "nanoid"
import { z } from "zod"

import type { LockModel } from "app/models/locks/LockModel"
import type { LockChange, LockStore } from "app/models/locks/LockStore"
import { type Group, groupSchema, MAX_GROUP_NAME_LENGTH } from "core/groups/group"
import {
  createGroup,
  deleteGroup,
  moveGroup,
  renameGroup,
  reorderGroup,
} from "core/groups/groupOperations"
import { getDescendantIds, getGroup, getGroupPath } from "core/groups/groupTree"
import { repairGroups } from "core/groups/repairGroups"
import type { Database } from "core/storage/Database"
import { GROUPS_KEY } from "core/storage/storageKeys"
import { parseName } from "core/validation/parseName"

const groupListSchema = z.array(groupSchema)

/** The group tree and which group each lock is in. A change applies only after it is stored. */
export class GroupStore {
  all: readonly Group[] = []

  constructor(
    private readonly database: Database,
    private readonly locks: LockStore,
  ) {
    makeObservable<this, "groupsById" | "locksByGroupId">(this, {
      all: observableRef,
      groupsById: computed,
      locksByGroupId: computed,
    })
  }

  private get groupsById(): Map<string, Group> {
    return new Map(this.all.map((group) => [group.id, group]))
  }

  private get locksByGroupId(): Map<string | null, LockModel[]> {
    const locksByGroupId = new Map<string | null, LockModel[]>()
    const { groupsById } = this
    for (const lock of this.locks.sortedByName) {
      const { groupId } = lock.record
      const key = groupId !== null && groupsById.has(groupId) ? groupId : null
      locksByGroupId.set(key, [...(locksByGroupId.get(key) ?? []), lock])
    }
    return locksByGroupId
  }

  async load(): Promise<void> {
    const stored = await this.database.read(GROUPS_KEY, groupListSchema)
    runInAction(() => (this.all = repairGroups(stored ?? [])))
  }

  findById(groupId: string | null): Group | undefined {
    return groupId === null ? undefined : this.groupsById.get(groupId)
  }

  /** From the top level down to `groupId`. Empty for null or an unknown group. */
  getPath(groupId: string | null): Group[] {
    const group = this.findById(groupId)
    return group ? getGroupPath(this.all, group.id) : []
  }

  /** Sorted by name. Null means Ungrouped, which also holds locks whose group is unknown. */
  getDirectLocks(groupId: string | null): LockModel[] {
    return this.locksByGroupId.get(groupId) ?? []
  }

  /** Like `getDirectLocks`, followed by the locks of all subgroups. */
  getLocksWithSubgroups(groupId: string | null): LockModel[] {
    const descendantIds = groupId === null ? [] : getDescendantIds(this.all, groupId)
    return [groupId, ...descendantIds].flatMap((id) => this.getDirectLocks(id))
  }

  /** Returns the new group's id. */
  async create(nameText: string, parentId: string | null): Promise<string> {
    const fields = { id: nanoid(), name: parseName(nameText, MAX_GROUP_NAME_LENGTH), parentId }
    await this.update(() => createGroup(this.all, fields))
    return fields.id
  }

  async rename(groupId: string, nameText: string): Promise<void> {
    const name = parseName(nameText, MAX_GROUP_NAME_LENGTH)
    await this.update(() => renameGroup(this.all, groupId, name))
  }

  move(groupId: string, parentId: string | null): Promise<void> {
    return this.update(() => moveGroup(this.all, groupId, parentId))
  }

  reorder(groupId: string, siblingIndex: number): Promise<void> {
    return this.update(() => reorderGroup(this.all, groupId, siblingIndex))
  }

  remove(groupId: string): Promise<void> {
    return this.database.runExclusive(async () => {
      const records = this.locks.all.map((lock) => lock.record)
      const { groups, ungroupedLockIds } = deleteGroup(this.all, groupId, records)
      const ungroupedLocks = ungroupedLockIds.map((lockId) => this.locks.getById(lockId))
      await this.commit(groups, createGroupChanges(ungroupedLocks, null))
    })
  }

  moveLocks(locks: readonly LockModel[], groupId: string | null): Promise<void> {
    return this.database.runExclusive(async () => {
      const existingGroupId = groupId === null ? null : getGroup(this.all, groupId).id
      await this.locks.commit(createGroupChanges(locks, existingGroupId))
    })
  }

  private update(getGroups: () => Group[]): Promise<void> {
    return this.database.runExclusive(() => this.commit(getGroups(), []))
  }

  private async commit(groups: Group[], lockChanges: LockChange[]): Promise<void> {
    await this.locks.commit(lockChanges, { [GROUPS_KEY]: groups })
    runInAction(() => (this.all = groups))
  }
}

function createGroupChanges(locks: readonly LockModel[], groupId: string | null): LockChange[] {
  return locks.map((lock) => ({ lock, fields: { groupId } }))
}
