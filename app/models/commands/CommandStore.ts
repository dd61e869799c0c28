import { action, makeObservable, observable, runInAction } from "mobx"

import type { BluetoothStore } from "app/models/connections/BluetoothStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { Haptics } from "app/services/AppServices"
import type { CommandFailure, CommandOutcome } from "core/locks/commandOutcome"
import type { LockCommand } from "core/transport/lockTypes"

import type { CommandSender } from "./CommandSender"

/** A command can finish, and its button reverse, between the two taps of a double tap. */
const DOUBLE_TAP_WINDOW_MS = 800

export interface FailedCommand extends CommandFailure {
  lock: LockModel
  command: LockCommand
}

/** The lock and unlock buttons: what is in progress, and what failed. */
export class CommandStore {
  /** A map, because MobX observes its keys separately: a tap renders only that lock's button. */
  private readonly recentlyTappedIds = observable.map<string, true>()
  private readonly failuresByLockId = observable.map<string, FailedCommand>([], { deep: false })

  constructor(
    private readonly sender: CommandSender,
    private readonly bluetooth: BluetoothStore,
    private readonly haptics: Haptics,
  ) {
    makeObservable<this, "beginTap">(this, { dismissFailure: action, beginTap: action })
  }

  /** Includes a quick action's command. */
  getPendingCommand(lock: LockModel): LockCommand | undefined {
    return this.sender.getPendingCommand(lock)
  }

  /** The last tap's failure, until it is dismissed or the lock is tapped again. */
  getFailure(lock: LockModel): FailedCommand | undefined {
    return this.failuresByLockId.get(lock.id)
  }

  canSend(lock: LockModel): boolean {
    return (
      this.bluetooth.isReady &&
      !lock.accessProblem &&
      !this.getPendingCommand(lock) &&
      !this.recentlyTappedIds.has(lock.id)
    )
  }

  /** Never rejects. A tap while `canSend` is false is ignored, and resolves as `cancelled`. */
  async send(lock: LockModel, command: LockCommand): Promise<CommandOutcome> {
    if (!this.canSend(lock)) {
      return { result: "cancelled" }
    }
    this.beginTap(lock)
    const outcome = await this.sender.send(lock, command)
    if (outcome.result === "ok") {
      this.haptics.trigger("success")
    } else if (outcome.result !== "cancelled") {
      this.haptics.trigger("error")
      runInAction(() => this.failuresByLockId.set(lock.id, { ...outcome, lock, command }))
    }
    return outcome
  }

  dismissFailure(lock: LockModel): void {
    this.failuresByLockId.delete(lock.id)
  }

  private beginTap(lock: LockModel): void {
    this.haptics.trigger("selection")
    this.dismissFailure(lock)
    this.recentlyTappedIds.set(lock.id, true)
    setTimeout(() => {
      runInAction(() => this.recentlyTappedIds.delete(lock.id))
    }, DOUBLE_TAP_WINDOW_MS)
  }
}
