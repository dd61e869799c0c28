import groupBy from "lodash/groupBy"
import { action, computed, makeObservable, observable, observableRef, runInAction } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { Group } from "core/groups/group"
import { getChildGroups } from "core/groups/groupTree"

import type { GroupStore } from "./GroupStore"
import { getDropGroupId, listOutlineRows, type OutlineRow } from "./outlineRows"

const UNGROUPED_KEY = ""

export type ShiftDirection = "up" | "down"

/** The rows of the Groups screen, and the moves that it makes without a form. */
export class GroupOutline {
  /** The last move that could not be stored, with the name of its lock or group. */
  failure: { name: string; error: unknown } | null = null
  /** A dropped lock shows in its new group at once, and until its write settles. */
  private readonly pendingGroupIds = observable.map<LockModel, string | null>([], { deep: false })

  constructor(
    private readonly groups: GroupStore,
    private readonly locks: LockStore,
  ) {
    makeObservable(this, { failure: observableRef, rows: computed, dismissFailure: action })
  }

  get rows(): OutlineRow[] {
    const locksByGroupId = groupBy(
      this.locks.sortedByName,
      (lock) => this.getShownGroupId(lock) ?? UNGROUPED_KEY,
    )
    return listOutlineRows(this.groups.all, (id) => locksByGroupId[id ?? UNGROUPED_KEY] ?? [])
  }

  /** Moves the lock in row `fromIndex`. Returns the group it was stored in, if that changed. */
  async dropLock(fromIndex: number, toIndex: number): Promise<{ groupId: string | null } | null> {
    const row = this.rows[fromIndex]
    const groupId = getDropGroupId(this.rows, fromIndex, toIndex)
    if (row?.kind !== "lock" || groupId === this.getShownGroupId(row.lock)) {
      return null
    }
    const { lock } = row
    runInAction(() => this.pendingGroupIds.set(lock, groupId))
    const isStored = await this.trackMove(lock.record.name, this.groups.moveLocks([lock], groupId))
    if (this.pendingGroupIds.get(lock) === groupId) {
      runInAction(() => this.pendingGroupIds.delete(lock))
    }
    return isStored ? { groupId } : null
  }

  canShiftGroup(group: Group, direction: ShiftDirection): boolean {
    const siblings = getChildGroups(this.groups.all, group.parentId)
    return siblings.at(direction === "up" ? 0 : -1)?.id !== group.id
  }

  /** Swaps `group` with its neighbouring sibling. Returns whether that was stored. */
  shiftGroup(group: Group, direction: ShiftDirection): Promise<boolean> {
    const siblings = getChildGroups(this.groups.all, group.parentId)
    const index = siblings.findIndex(({ id }) => id === group.id) + (direction === "up" ? -1 : 1)
    return this.trackMove(group.name, this.groups.reorder(group.id, index))
  }

  dismissFailure(): void {
    this.failure = null
  }

  private getShownGroupId(lock: LockModel): string | null {
    const pendingGroupId = this.pendingGroupIds.get(lock)
    const groupId = pendingGroupId === undefined ? lock.record.groupId : pendingGroupId
    return this.groups.findById(groupId)?.id ?? null
  }

  private async trackMove(name: string, write: Promise<void>): Promise<boolean> {
    try {
      await write
      this.dismissFailure()
      return true
    } catch (error) {
      runInAction(() => (this.failure = { name, error }))
      return false
    }
  }
}
