import { action, makeObservable, observableRef, reaction } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import type { Haptics } from "app/services/AppServices"
import type { LockCommand } from "core/transport/lockTypes"
import type { Unsubscribe } from "core/utils/Emitter"

import type { CommandSender } from "./CommandSender"
import { QuickAction } from "./QuickAction"

const MAX_UNCONFIRMED_UNLOCK_COUNT = 10

interface UnconfirmedUnlock {
  locks: readonly LockModel[]
  groupName: string | null
}

/** The quick action that is running, or whose summary is showing. There is at most one. */
export class QuickActionStore {
  current: QuickAction | null = null
  unconfirmedUnlock: UnconfirmedUnlock | null = null

  constructor(
    private readonly sender: CommandSender,
    private readonly lifecycle: LifecycleStore,
    private readonly haptics: Haptics,
  ) {
    makeObservable(this, {
      current: observableRef,
      unconfirmedUnlock: observableRef,
      request: action,
      confirmUnlock: action,
      cancelUnlock: action,
      run: action,
      dismiss: action,
    })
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

  /** Runs the action, unless it unlocks more than 10 locks: that waits for `confirmUnlock`. */
  request(command: LockCommand, locks: readonly LockModel[], groupName: string | null): void {
    if (command === "unlock" && locks.length > MAX_UNCONFIRMED_UNLOCK_COUNT) {
      this.unconfirmedUnlock = { locks, groupName }
    } else {
      void this.run(command, locks, groupName)
    }
  }

  confirmUnlock(): void {
    if (this.unconfirmedUnlock) {
      void this.run("unlock", this.unconfirmedUnlock.locks, this.unconfirmedUnlock.groupName)
      this.unconfirmedUnlock = null
    }
  }

  cancelUnlock(): void {
    this.unconfirmedUnlock = null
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

  async sendCancelled(): Promise<void> {
    if (this.current && !this.current.isRunning) {
      await this.runAndSignal(this.current, this.current.cancelledLocks)
    }
  }

  dismiss(): void {
    if (!this.current?.isRunning) {
      this.current = null
    }
  }

  private async runAndSignal(quickAction: QuickAction, locks: readonly LockModel[]): Promise<void> {
    await quickAction.run(locks)
    this.haptics.trigger(
      quickAction.succeededLocks.length === quickAction.locks.length ? "success" : "error",
    )
  }
}
