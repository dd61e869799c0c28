import { action, makeObservable, observable } from "mobx"

import { translate } from "app/i18n/translate"
import type { ActivityStore } from "app/models/activity/ActivityStore"
import type { ConnectionPool } from "app/models/connections/ConnectionPool"
import type { LockModel } from "app/models/locks/LockModel"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import type { AppServices } from "app/services/AppServices"
import { classifyCommandError, type CommandOutcome } from "core/locks/commandOutcome"
import { isLockError, LockError } from "core/transport/LockError"
import type { LockCommand, LogEntry } from "core/transport/lockTypes"

/** Present if the command is part of a quick action. */
export interface BatchOptions {
  /** Must abort when the app enters the background. */
  signal: AbortSignal
  /** Called once connected. Resolves when fewer than the allowed number of commands are in flight. */
  waitForSlot: () => Promise<void>
}

/** Connects if needed, sends one command once, and logs the outcome. */
export class CommandSender {
  private readonly pendingCommands = observable.map<string, LockCommand>()

  constructor(
    private readonly services: Pick<AppServices, "lockTransport" | "crashReporter" | "clock">,
    private readonly pool: ConnectionPool,
    private readonly activity: ActivityStore,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable<this, "beginCommand" | "endCommand">(this, {
      beginCommand: action,
      endCommand: action,
    })
  }

  getPendingCommand(lock: LockModel): LockCommand | undefined {
    return this.pendingCommands.get(lock.id)
  }

  /** Never rejects. */
  async send(lock: LockModel, command: LockCommand, batch?: BatchOptions): Promise<CommandOutcome> {
    if (this.pendingCommands.has(lock.id)) {
      return { result: "failed", reason: "busy" }
    }
    this.beginCommand(lock, command)
    const { outcome, logEntry } = await this.execute(lock, command, batch)
    if (outcome.result !== "cancelled") {
      this.activity.recordAction(lock, {
        action: command,
        result: outcome.result,
        source: batch ? "quick_action" : "app",
        detail: outcome.result === "ok" ? null : translate(`errors.command.${outcome.reason}`),
        logEntry,
      })
    }
    const { result } = outcome
    this.services.crashReporter.addBreadcrumb({ category: "command", action: command, result })
    this.endCommand(lock)
    return outcome
  }

  private async execute(
    lock: LockModel,
    command: LockCommand,
    batch?: BatchOptions,
  ): Promise<{ outcome: CommandOutcome; logEntry: LogEntry | null }> {
    try {
      if (lock.accessProblem) {
        throw new LockError(lock.accessProblem, `lockId ${lock.id} has an access problem`)
      }
      const signal = batch?.signal ?? this.lifecycle.foregroundSignal
      const logEntry = await this.pool.withConnection(
        lock,
        async (bleId) => {
          await batch?.waitForSlot()
          return this.services.lockTransport.command(bleId, command, signal)
        },
        { signal, isBatch: batch !== undefined },
      )
      return { outcome: { result: "ok" }, logEntry }
    } catch (error) {
      if (isLockError(error, "cancelled")) {
        return { outcome: { result: "cancelled" }, logEntry: null }
      }
      const logEntry = error instanceof LockError ? error.details.logEntry : undefined
      const outcome = classifyCommandError(error)
      if (outcome.reason === "unexpected") {
        this.services.crashReporter.capture(error)
      }
      return { outcome, logEntry: logEntry ?? null }
    }
  }

  private beginCommand(lock: LockModel, command: LockCommand): void {
    this.pendingCommands.set(lock.id, command)
    // Stored with the command's event.
    lock.assignFields({ lastUsedAt: this.services.clock.getWallTimeMs() })
  }

  private endCommand(lock: LockModel): void {
    this.pendingCommands.delete(lock.id)
  }
}
