import { action, computed, makeObservable, observable } from "mobx"
import PQueue from "p-queue"

import type { LockModel } from "app/models/locks/LockModel"
import type { CommandOutcome } from "core/locks/commandOutcome"
import type { LockCommand } from "core/transport/lockTypes"

import type { CommandSender } from "./CommandSender"

const MAX_CONCURRENT_COMMAND_COUNT = 3

export type QuickActionProgress = { result: "waiting" } | { result: "sending" } | CommandOutcome

/** One command sent to several locks. Only a lock that is connected occupies a command slot. */
export class QuickAction {
  isStopped = false
  private readonly progressByLockId = observable.map<string, QuickActionProgress>([], {
    deep: false,
  })
  private abortController = new AbortController()
  private readonly queue = new PQueue({ concurrency: MAX_CONCURRENT_COMMAND_COUNT })

  constructor(
    private readonly sender: CommandSender,
    readonly command: LockCommand,
    readonly locks: readonly LockModel[],
    /** The group that the action started from, or null for a selection. */
    readonly groupName: string | null,
  ) {
    makeObservable<this, "setProgress">(this, {
      isStopped: observable,
      succeededLocks: computed,
      failedLocks: computed,
      cancelledLocks: computed,
      sortedLocks: computed,
      finishedCount: computed,
      isRunning: computed,
      run: action,
      stop: action,
      setProgress: action,
    })
  }

  get succeededLocks(): LockModel[] {
    return this.filterLocks("ok")
  }

  get failedLocks(): LockModel[] {
    return this.filterLocks("failed", "timeout")
  }

  get cancelledLocks(): LockModel[] {
    return this.filterLocks("cancelled")
  }

  /** In the original order while the action runs. Afterwards the failures are first. */
  get sortedLocks(): readonly LockModel[] {
    return this.isRunning
      ? this.locks
      : [...this.failedLocks, ...this.cancelledLocks, ...this.succeededLocks]
  }

  get finishedCount(): number {
    return this.succeededLocks.length + this.failedLocks.length + this.cancelledLocks.length
  }

  get isRunning(): boolean {
    return this.finishedCount < this.locks.length
  }

  getProgress(lock: LockModel): QuickActionProgress {
    return this.progressByLockId.get(lock.id) ?? { result: "waiting" }
  }

  /** Sends the command to `locks`, which are all of the action's locks or some to retry. */
  async run(locks: readonly LockModel[]): Promise<void> {
    this.isStopped = false
    this.abortController = new AbortController()
    await Promise.all(locks.map((lock) => this.sendToLock(lock)))
  }

  /** Cancels the commands that have not been written. Those in flight finish. */
  stop(): void {
    this.isStopped = true
    this.abortController.abort()
  }

  private async sendToLock(lock: LockModel): Promise<void> {
    this.setProgress(lock, { result: "waiting" })
    let releaseSlot: (() => void) | undefined
    const outcome = await this.sender.send(lock, this.command, {
      signal: this.abortController.signal,
      waitForSlot: async () => {
        releaseSlot = await this.acquireSlot()
        this.setProgress(lock, { result: "sending" })
      },
    })
    this.setProgress(lock, outcome)
    releaseSlot?.()
  }

  /** Resolves with the function that releases the slot. */
  private acquireSlot(): Promise<() => void> {
    return new Promise((resolve) => {
      void this.queue.add(() => new Promise<void>((release) => resolve(release)))
    })
  }

  private setProgress(lock: LockModel, progress: QuickActionProgress): void {
    this.progressByLockId.set(lock.id, progress)
  }

  private filterLocks(...results: QuickActionProgress["result"][]): LockModel[] {
    return this.locks.filter((lock) => results.includes(this.getProgress(lock).result))
  }
}
