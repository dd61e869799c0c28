import { action, makeObservable, observableRef, reaction } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import type { Haptics } from "app/services/AppServices"
import type { LockCommand } from "core/transport/lockTypes"
import type { Unsubscribe } from "core/utils/Emitter"

import type { CommandSender } from "./CommandSender"
import { QuickAction } from "./QuickAction"

const MAX_UNCONFIRMED_UNLOCK_COUNT = 10

export function needsConfirmation(command: LockCommand, lockCount: number): boolean {
  return command === "unlock" && lockCount > MAX_UNCONFIRMED_UNLOCK_COUNT
}

/** The quick action that is running, or whose summary is showing. There is at most one. */
export class QuickActionStore {
  current: QuickAction | null = null

  constructor(
    private readonly sender: CommandSender,
    private readonly lifecycle: LifecycleStore,
    private readonly haptics: Haptics,
  ) {
    makeObservable(this, { current: observableRef, run: action, dismiss: action })
  }

  start(): Unsubscribe {
    return reaction(
      () => this.lifecycle.isForeground,
      (isForeground) => {
        if (!isForeground && this.current?.isRunning) {
          this.current.stop()
        }
      },
    )
  }

  /** Resolves when every lock has an outcome. Does nothing while another action is running. */
  async run(
    command: LockCommand,
    locks: readonly LockModel[],
    groupName: string | null,
  ): Promise<void> {
    if (!this.current?.isRunning) {
      this.current = new QuickAction(this.sender, command, locks, groupName)
      await this.runAndSignal(this.current, locks)
    }
  }

  async retryFailed(): Promise<void> {
    if (this.current && !this.current.isRunning) {
      await this.runAndSignal(this.current, this.current.failedLocks)
    }
  }

  dismiss(): void {
    if (!this.current?.isRunning) {
      this.current = null
    }
  }

  private async runAndSignal(quickAction: QuickAction, locks: readonly LockModel[]): Promise<void> {
    await quickAction.run(locks)
    this.haptics.trigger(quickAction.failedLocks.length === 0 ? "success" : "error")
  }
}
