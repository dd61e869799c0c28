import { action, makeObservable, observable, runInAction, when } from "mobx"

import type { BluetoothStore } from "app/models/connections/BluetoothStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { Haptics } from "app/services/AppServices"
import type { CommandFailure, CommandOutcome } from "core/locks/commandOutcome"
import type { LockState } from "core/locks/lock"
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
    makeObservable<this, "beginTap" | "showFailure">(this, {
      dismissFailure: action,
      beginTap: action,
      showFailure: action,
    })
  }

  /** Includes a quick action's command. */
  getPendingCommand(lock: LockModel): LockCommand | undefined {
    return this.sender.getPendingCommand(lock)
  }

  /** The last tap's failure, until dismissal, the next tap, or the lock reaching the state. */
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
    const initialState = lock.record.state
    this.beginTap(lock)
    const outcome = await this.sender.send(lock, command)
    if (outcome.result === "ok") {
      this.haptics.trigger("success")
    } else if (outcome.result !== "cancelled") {
      this.haptics.trigger("error")
      this.showFailure({ ...outcome, lock, command }, initialState)
    }
    return outcome
  }

  dismissFailure(lock: LockModel): void {
    this.failuresByLockId.delete(lock.id)
  }

  private showFailure(failure: FailedCommand, initialState: LockState): void {
    const { lock, command } = failure
    const targetState = command === "lock" ? "locked" : "unlocked"
    const isShown = (): boolean => this.getFailure(lock) === failure
    this.failuresByLockId.set(lock.id, failure)
    // "Unlock again" starts in its target state, which therefore does not refute its failure.
    if (initialState !== targetState) {
      when(
        () => !isShown() || lock.record.state === targetState,
        () => {
          if (isShown()) this.dismissFailure(lock)
        },
      )
    }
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
