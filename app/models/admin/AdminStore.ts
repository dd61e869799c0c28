import { translate } from "app/i18n/translate"
import type { ActivityStore, AppAction } from "app/models/activity/ActivityStore"
import type { ConnectionPool } from "app/models/connections/ConnectionPool"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore } from "app/models/locks/LockStore"
import type { IssuedShareStore } from "app/models/sharing/IssuedShareStore"
import type { TimeStore } from "app/models/system/TimeStore"
import { isLockError } from "core/transport/LockError"
import type { LockTransport } from "core/transport/LockTransport"
import type { AccessLevel, Grant, LockSettings, LogEntry } from "core/transport/lockTypes"
import { parsePin } from "core/validation/parsePin"

import type { AdminSessionStore } from "./AdminSessionStore"

const BLOCK_SECONDS = 60

/** `unconfirmed`: the request was written and not answered, so the lock may have applied it. */
export type AdminChangeOutcome = "confirmed" | "unconfirmed"

/** The actions that need a lock's admin PIN. The lock checks the PIN and enforces the rights. */
export class AdminStore {
  constructor(
    private readonly transport: LockTransport,
    private readonly time: TimeStore,
    private readonly sessions: AdminSessionStore,
    private readonly pool: ConnectionPool,
    private readonly locks: LockStore,
    private readonly activity: ActivityStore,
    private readonly issuedShares: IssuedShareStore,
  ) {}

  /** Seconds until the PIN prompt accepts another entry, or 0. Observable. */
  getBlockedSeconds(lock: LockModel): number {
    const { adminBlockedUntil } = lock.record
    if (adminBlockedUntil === null) {
      return 0
    }
    const seconds = Math.ceil((adminBlockedUntil - this.time.getWallTimeMs()) / 1_000)
    // A longer time means that the phone's clock was set back. The lock still enforces its block.
    return seconds > 0 && seconds <= BLOCK_SECONDS ? seconds : 0
  }

  async signIn(lock: LockModel, pinText: string): Promise<void> {
    const pin = parsePin(pinText)
    await this.pool.withConnection(lock, (bleId) => this.verifyPin(lock, bleId, pin))
    this.sessions.openSession(lock, pin)
  }

  /** Runs `task` on a connection with admin rights, proving the session's PIN again if needed. */
  withAdminRights<Result>(
    lock: LockModel,
    task: (bleId: string) => Promise<Result>,
  ): Promise<Result> {
    return this.sessions.withPin(lock, (pin) =>
      this.pool.withConnection(lock, async (bleId) => {
        if (!this.transport.hasAdminRights(bleId)) {
          await this.verifyPin(lock, bleId, pin)
        }
        return task(bleId)
      }),
    )
  }

  /** `delaySeconds` is null to turn delayed locking off. */
  setDelay(lock: LockModel, delaySeconds: number | null): Promise<AdminChangeOutcome> {
    return delaySeconds === null
      ? this.setSettings(lock, { delayEnabled: false }, translate("events.delayOff"))
      : this.setSettings(
          lock,
          { delayEnabled: true, delaySeconds },
          translate("events.delayOn", { seconds: delaySeconds }),
        )
  }

  setOpeningTime(lock: LockModel, seconds: number): Promise<AdminChangeOutcome> {
    const detail = translate("events.openingTime", { seconds })
    return this.setSettings(lock, { openingTimeSeconds: seconds }, detail)
  }

  async changePin(
    lock: LockModel,
    level: AccessLevel,
    pinText: string,
  ): Promise<AdminChangeOutcome> {
    const pin = parsePin(pinText)
    const event = { action: "pin_change", detail: translate(`events.${level}Pin`) } as const
    const outcome = await this.sendChange(lock, event, (bleId) =>
      this.transport.setPin(bleId, level, pin),
    )
    if (level === "admin" && outcome === "confirmed") {
      this.sessions.openSession(lock, pin)
    } else if (level === "admin") {
      this.sessions.invalidatePin(lock, "change_unconfirmed")
    }
    return outcome
  }

  listGrants(lock: LockModel): Promise<Grant[]> {
    return this.withAdminRights(lock, (bleId) => this.transport.listGrants(bleId))
  }

  /** `issuer` is the grant that issued `grant`, if `grant` is a share. */
  async revokeGrant(lock: LockModel, grant: Grant, issuer?: Grant): Promise<AdminChangeOutcome> {
    const detail = translate("events.accessRevoked", { label: grant.label })
    const outcome = await this.sendChange(lock, { action: "settings", detail }, (bleId) =>
      this.transport.revokeGrant(bleId, grant.grantId),
    )
    if (outcome === "confirmed" && issuer?.isCaller) {
      this.issuedShares.handleGrantRevocation(lock, grant)
    }
    return outcome
  }

  private setSettings(
    lock: LockModel,
    settings: Partial<LockSettings>,
    detail: string,
  ): Promise<AdminChangeOutcome> {
    return this.sendChange(lock, { action: "settings", detail }, (bleId) =>
      this.transport.setSettings(bleId, settings),
    )
  }

  private sendChange(
    lock: LockModel,
    event: Pick<AppAction, "action" | "detail">,
    send: (bleId: string) => Promise<LogEntry | null>,
  ): Promise<AdminChangeOutcome> {
    return this.withAdminRights(lock, async (bleId) => {
      try {
        const logEntry = await send(bleId)
        this.activity.recordAction(lock, { ...event, result: "ok", source: "app", logEntry })
        return "confirmed"
      } catch (error) {
        if (!isLockError(error, "timeout", "connection_lost")) {
          throw error
        }
        const result = "timeout"
        this.activity.recordAction(lock, { ...event, result, source: "app", logEntry: null })
        return "unconfirmed"
      }
    })
  }

  private async verifyPin(lock: LockModel, bleId: string, pin: string): Promise<void> {
    try {
      await this.transport.verifyAdminPin(bleId, pin)
    } catch (error) {
      if (isLockError(error, "pin_rejected") && this.sessions.hasSession(lock)) {
        this.sessions.invalidatePin(lock, "rejected")
      }
      if (isLockError(error, "pin_rejected", "throttled") && error.details.retryAfterMs) {
        const adminBlockedUntil = this.time.getWallTimeMs() + error.details.retryAfterMs
        this.locks.report(lock, { adminBlockedUntil })
      }
      throw error
    }
  }
}
