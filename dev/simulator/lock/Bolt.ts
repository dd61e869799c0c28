import clamp from "lodash/clamp"

import type { LockStatus, LogEntry } from "core/transport/lockTypes"
import type { Clock } from "core/utils/Clock"

import type { EventLog } from "./EventLog"
import type { LockMemory } from "./LockMemory"
import { Motor, type MotorJob } from "./Motor"

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1

interface BoltCommand {
  state: LockStatus["state"]
  label: string
  /** On the host's monotonic clock. */
  deadlineAtMs: number
  /** Checked immediately before the motor starts. */
  isAuthorized(): boolean
  onDeadlineExceeded(): void
  onFinish(logEntry: LogEntry): void
}

interface Relock {
  dueAtMs: number
  timer: ReturnType<typeof setTimeout>
  job: MotorJob
}

/** Changes the lock's state, on command or when the delay of delayed locking ends. */
export class Bolt {
  readonly motor = new Motor()
  private relock: Relock | null = null

  constructor(
    private readonly memory: LockMemory,
    private readonly log: EventLog,
    private readonly hostClock: Clock,
    private readonly onAutoLock: () => void,
  ) {}

  get relockInMs(): number | null {
    if (!this.relock) return null
    return Math.max(0, Math.ceil(this.relock.dueAtMs - this.hostClock.getMonotonicTimeMs()))
  }

  /** Returns a function that cancels `command` unless the motor has started. */
  runCommand(command: BoltCommand): () => void {
    const getRemainingMs = (): number => command.deadlineAtMs - this.hostClock.getMonotonicTimeMs()
    const job: MotorJob = {
      onStart: () => {
        clearTimeout(deadlineTimer)
        if (getRemainingMs() > 0) return command.isAuthorized()
        command.onDeadlineExceeded()
        return false
      },
      onFinish: () => {
        const action = command.state === "locked" ? "lock" : "unlock"
        command.onFinish(this.completeMove(command.state, action, command.label))
      },
    }
    const cancelCommand = (): void => {
      clearTimeout(deadlineTimer)
      this.motor.removeJob(job)
    }
    const deadlineTimer = setTimeout(
      () => {
        cancelCommand()
        command.onDeadlineExceeded()
      },
      clamp(getRemainingMs(), 0, MAX_TIMER_DELAY_MS),
    )
    this.motor.addJob(job)
    return cancelCommand
  }

  /** Starts the delay again if the lock is unlocked and `delayEnabled`, and otherwise cancels it. */
  restartDelay(): void {
    this.cancelDelay()
    const { state, settings } = this.memory
    if (state === "locked" || !settings.delayEnabled) return
    const delayMs = settings.delaySeconds * 1_000
    const job: MotorJob = {
      onStart: () => true,
      onFinish: () => {
        this.cancelDelay()
        this.completeMove("locked", "auto_lock", null)
        this.onAutoLock()
      },
    }
    this.relock = {
      dueAtMs: this.hostClock.getMonotonicTimeMs() + delayMs,
      timer: setTimeout(() => this.motor.addJob(job), delayMs),
      job,
    }
  }

  stop(): void {
    this.cancelDelay()
    this.motor.stop()
  }

  private cancelDelay(): void {
    if (!this.relock) return
    clearTimeout(this.relock.timer)
    this.motor.removeJob(this.relock.job)
    this.relock = null
  }

  private completeMove(
    state: LockStatus["state"],
    action: LogEntry["action"],
    label: string | null,
  ): LogEntry {
    if (this.memory.isJammed) return this.log.recordEvent(action, "failed", label)
    this.memory.state = state
    this.restartDelay()
    return this.log.recordEvent(action, "ok", label)
  }
}
