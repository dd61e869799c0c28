import xor from "lodash/xor"
import { action, computedStruct, makeObservable, observableRef } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import type { CommandOutcome } from "core/locks/commandOutcome"
import { flattenLockTree, type LockTreeItem } from "core/locks/lockTree"
import type { LockCommand } from "core/transport/lockTypes"

import { LockSearch } from "./LockSearch"
import { LockSelection } from "./LockSelection"

const FREEZE_DURATION_MS = 1_000

/** The values that determine where each row is. They hold IDs, to be compared structurally. */
interface ListLayout {
  items: LockTreeItem[]
  lowBatteryLockIds: string[]
  failedLockIds: string[]
}

/** An unknown state offers "lock", which neither implies that the lock is secure nor opens it. */
export function getOfferedCommand(lock: LockModel): LockCommand {
  return lock.record.state === "locked" ? "unlock" : "lock"
}

/** The state of the Locks tab. */
export class LockListStore {
  readonly search: LockSearch
  readonly selection: LockSelection
  private collapsedGroupIds: readonly (string | null)[] = []
  /** Applies while a search is active, so that each search starts with every match visible. */
  private collapsedResultGroupIds: readonly (string | null)[] = []
  private frozenLayout: ListLayout | null = null
  private frozenCommands = new Map<LockModel, LockCommand>()
  private freezeTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly stores: Pick<AppStores, "locks" | "groups" | "commands">) {
    this.selection = new LockSelection(stores.locks)
    this.search = new LockSearch(stores, () => {
      this.collapsedResultGroupIds = []
      this.unfreezeLayout()
    })
    makeObservable<this, "collapsedGroupIds" | "collapsedResultGroupIds" | "frozenLayout">(this, {
      collapsedGroupIds: observableRef,
      collapsedResultGroupIds: observableRef,
      frozenLayout: observableRef,
      layout: computedStruct,
      toggleGroup: action,
      freezeLayout: action,
      unfreezeLayout: action,
    })
  }

  get layout(): ListLayout {
    return this.frozenLayout ?? this.createLayout()
  }

  /** The group's locks that match the search, including those of subgroups. */
  getMatchingLocks(groupId: string | null): LockModel[] {
    const { matchingLocks } = this.search
    return this.stores.groups
      .getLocksWithSubgroups(groupId)
      .filter((lock) => matchingLocks.has(lock))
  }

  toggleGroup(groupId: string | null): void {
    if (this.search.isActive) {
      this.collapsedResultGroupIds = xor(this.collapsedResultGroupIds, [groupId])
    } else {
      this.collapsedGroupIds = xor(this.collapsedGroupIds, [groupId])
    }
    this.unfreezeLayout()
  }

  /** Call it when a touch starts: for one second, no status change moves a row or reverses a tap. */
  freezeLayout(): void {
    this.frozenLayout = this.layout
    this.frozenCommands = new Map(
      this.stores.locks.all.map((lock) => [lock, getOfferedCommand(lock)]),
    )
    clearTimeout(this.freezeTimer)
    this.freezeTimer = setTimeout(() => {
      this.unfreezeLayout()
    }, FREEZE_DURATION_MS)
  }

  unfreezeLayout(): void {
    clearTimeout(this.freezeTimer)
    this.frozenLayout = null
    this.frozenCommands.clear()
  }

  /** Sends the command that the row offered when the touch started, and keeps the row listed. */
  sendCommand(lock: LockModel): Promise<CommandOutcome> {
    this.search.pinLock(lock)
    return this.stores.commands.send(lock, this.frozenCommands.get(lock) ?? getOfferedCommand(lock))
  }

  private createLayout(): ListLayout {
    const { locks, groups, commands } = this.stores
    const { isActive, matchingLocks } = this.search
    return {
      items: flattenLockTree(groups.all, {
        getDirectLockIds: (groupId) =>
          getIds(groups.getDirectLocks(groupId).filter((lock) => matchingLocks.has(lock))),
        collapsedGroupIds: isActive ? this.collapsedResultGroupIds : this.collapsedGroupIds,
        includesEmptyGroups: !isActive,
      }),
      lowBatteryLockIds: getIds(locks.all.filter((lock) => lock.isLowBattery)),
      failedLockIds: getIds(locks.all.filter((lock) => commands.getFailure(lock))),
    }
  }
}

function getIds(locks: LockModel[]): string[] {
  return locks.map((lock) => lock.id)
}
