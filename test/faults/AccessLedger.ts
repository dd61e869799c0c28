import type { LockTransport } from "core/transport/LockTransport"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"

const MOTOR_DURATION_MS = 300
const RADIO_LATENCY_MS = 90
/** The lock starts a command within this time of its write, or never. */
export const MAX_START_DELAY_MS = 3_000

interface Access {
  serial: string
  level: "user" | "admin" | "share"
  /** The credential's own id, or its issuer's for a share. */
  credentialId: string
  label: string
  shareId?: string
  expiresAt?: number | null
  /** When the app was told that the access had ended. */
  endedAt?: number
}

export interface Request {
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
  /** Locks whose clock the protocol does not vouch for: after a power loss or a false phone clock. */
  readonly serialsWithUntrustedClock = new Set<string>()
  /** The shares whose revocation a lock has answered. */
  readonly revokedShareIds = new Set<string>()
  maxRequestDelayMs = 0
  private readonly requests: Request[] = []

  findAccess(serial: string, predicate: (access: Access) => boolean): Access[] {
    const accesses = [...this.accessByCredential.values()]
    return accesses.filter((access) => access.serial === serial && predicate(access))
  }

  endAccess(accesses: Access[]): void {
    accesses.forEach((access) => (access.endedAt ??= Date.now()))
  }

  recordRequest(credential: string, action: string): Request {
    const access = this.accessByCredential.get(credential)
    const sentAt = Date.now()
    const request = { access, action, sentAt, deadlineAt: sentAt + MAX_START_DELAY_MS }
    this.requests.push(request)
    return request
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
    const startedAt = Date.now() - MOTOR_DURATION_MS
    // A phone has one command in flight per lock, so the newest candidate is the one that ran.
    const request = this.requests.findLast(
      ({ access, ...candidate }) =>
        access.serial === serial &&
        access.label === label &&
        candidate.action === action &&
        candidate.sentAt <= startedAt &&
        !candidate.isMatched,
    )
    const description = `${action} of ${serial} by ${label}`
    if (!request || startedAt > request.deadlineAt) {
      this.violations.push(`${description} had no request, or started after its deadline`)
      return
    }
    request.isMatched = true
    const { endedAt, expiresAt } = request.access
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
