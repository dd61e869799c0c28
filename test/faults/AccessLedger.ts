import assert from "node:assert"

import type { LockTransport } from "core/transport/LockTransport"
import { MOTOR_RUN_DURATION_MS } from "dev/simulator/lock/Motor"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"

const RADIO_LATENCY_MS = 90
/** The lock starts a command within this time of its write, or never. */
export const MAX_START_DELAY_MS = 3_000

export interface Access {
  serial: string
  level: "user" | "admin" | "share"
  /** The credential's own id, or its issuer's for a share. */
  credentialId: string
  label: string
  shareId?: string
  expiresAt?: number | null
  /** The lock's `logSequence` when the share was issued. The share can read every later entry. */
  issuedAtSequence?: number
  /** When the app was told that the access had ended. */
  endedAt?: number
}

export interface SentCommand {
  access: Access
  action: string
  sentAt: number
  /** The lock must not start moving after this. */
  deadlineAt: number
  isMatched?: boolean
}

/** Records every credential and command, and checks each motor run against them. */
export class AccessLedger {
  readonly violations: string[] = []
  readonly accessByCredential = new Map<string, Access>()
  /** Locks whose clock can be wrong, after a power loss or a changed phone clock. */
  readonly serialsWithUntrustedClock = new Set<string>()
  /** The shares whose revocation a lock has answered. */
  readonly revokedShareIds = new Set<string>()
  maxRequestDelayMs = 0
  private readonly commands: SentCommand[] = []

  getAccess(credential: string | undefined): Access {
    const access = credential && this.accessByCredential.get(credential)
    assert(access, "credential is not in the ledger")
    return access
  }

  filterAccesses(serial: string, predicate: (access: Access) => boolean): Access[] {
    const accesses = [...this.accessByCredential.values()]
    return accesses.filter((access) => access.serial === serial && predicate(access))
  }

  endAccess(accesses: Access[]): void {
    accesses.forEach((access) => (access.endedAt ??= Date.now()))
  }

  recordCommand(access: Access, action: string): SentCommand {
    const sentAt = Date.now()
    const command = { access, action, sentAt, deadlineAt: sentAt + MAX_START_DELAY_MS }
    this.commands.push(command)
    return command
  }

  recordPinCredential(
    transport: LockTransport,
    credential: string,
    fields: Pick<Access, "serial" | "level" | "label">,
  ): void {
    const credentialId = transport.getCredentialId(credential)
    this.accessByCredential.set(credential, { ...fields, credentialId })
  }

  watchLock(lock: SimulatedLock): void {
    let checkedCount = 0
    lock.subscribeToChanges(() => {
      for (const { action, label } of lock.logEntries.slice(checkedCount)) {
        if (action === "lock" || action === "unlock") {
          this.checkMotorRun(lock.serial, action, label)
        }
      }
      checkedCount = lock.logEntries.length
    })
  }

  private checkMotorRun(serial: string, action: string, label: string | null): void {
    const startedAt = Date.now() - MOTOR_RUN_DURATION_MS
    // A phone has one command in flight per lock, so the newest candidate is the one that ran.
    const command = this.commands.findLast(
      ({ access, ...candidate }) =>
        access.serial === serial &&
        access.label === label &&
        candidate.action === action &&
        candidate.sentAt <= startedAt &&
        !candidate.isMatched,
    )
    const description = `${action} of ${serial} by ${label}`
    if (!command || startedAt > command.deadlineAt) {
      this.violations.push(`${description} had no command, or started after its deadline`)
      return
    }
    command.isMatched = true
    const { endedAt, expiresAt } = command.access
    if (startedAt > (endedAt ?? Infinity)) {
      this.violations.push(`${description} used revoked access`)
    }
    // A lock's clock lags by as long as the request that set it took to arrive.
    const lockTimeMs = startedAt - RADIO_LATENCY_MS - this.maxRequestDelayMs
    if (lockTimeMs > (expiresAt ?? Infinity) && !this.serialsWithUntrustedClock.has(serial)) {
      this.violations.push(`${description} used an expired share`)
    }
  }
}
