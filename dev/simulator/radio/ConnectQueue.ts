import type { GattConnection } from "core/transport/GattClient"

import type { LockChannel } from "./LockChannel"
import type { RadioOptions } from "./radioTypes"

interface ConnectRequest {
  bleId: string
  timeoutMs: number
  /** Undefined if no lock has `bleId`. */
  channel: LockChannel | undefined
  openConnection(channel: LockChannel): GattConnection | Error
}

interface ConnectAttempt extends ConnectRequest {
  timeoutTimer: ReturnType<typeof setTimeout>
  resolve(connection: GattConnection): void
  reject(error: Error): void
}

/**
 * Runs one phone's connect attempts one at a time, as Android does. An attempt on an absent lock
 * blocks the queue, and each timeout includes the time spent in the queue.
 */
export class ConnectQueue {
  private readonly attempts: ConnectAttempt[] = []
  private progressTimer: ReturnType<typeof setTimeout> | undefined

  constructor(private readonly options: RadioOptions) {}

  add(request: ConnectRequest): Promise<GattConnection> {
    return new Promise((resolve, reject) => {
      const timeoutTimer = setTimeout(
        () => this.cancel(request.bleId, `timed out after ${request.timeoutMs} ms`),
        request.timeoutMs,
      )
      this.attempts.push({ ...request, timeoutTimer, resolve, reject })
      if (this.attempts.length === 1) this.runFirstAttempt()
    })
  }

  cancel(bleId: string, reason: string): void {
    const attempt = this.attempts.find((candidate) => candidate.bleId === bleId)
    if (attempt) this.settleAttempt(attempt, new Error(`Connecting to ${bleId} ${reason}`))
  }

  cancelAll(reason: string): void {
    for (const { bleId } of [...this.attempts]) {
      this.cancel(bleId, reason)
    }
  }

  private runFirstAttempt(): void {
    const attempt = this.attempts[0]
    if (!attempt) return
    const { advertisingIntervalMs, connectDurationMs } = this.options
    this.progressTimer = attempt.channel?.isAdvertising
      ? setTimeout(() => this.completeAttempt(attempt), connectDurationMs)
      : setTimeout(() => this.runFirstAttempt(), advertisingIntervalMs)
  }

  private completeAttempt(attempt: ConnectAttempt): void {
    if (attempt.channel?.isAdvertising) {
      this.settleAttempt(attempt, attempt.openConnection(attempt.channel))
    } else {
      this.runFirstAttempt()
    }
  }

  private settleAttempt(attempt: ConnectAttempt, outcome: GattConnection | Error): void {
    clearTimeout(attempt.timeoutTimer)
    if (outcome instanceof Error) {
      attempt.reject(outcome)
    } else {
      attempt.resolve(outcome)
    }
    const index = this.attempts.indexOf(attempt)
    this.attempts.splice(index, 1)
    if (index === 0) {
      clearTimeout(this.progressTimer)
      this.runFirstAttempt()
    }
  }
}
