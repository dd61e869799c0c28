import type { AdminSessionStore } from "app/models/admin/AdminSessionStore"
import type { ConnectionPool } from "app/models/connections/ConnectionPool"
import type { ScanStore } from "app/models/connections/ScanStore"
import type { SessionStore } from "app/models/connections/SessionStore"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import type { AppServices } from "app/services/AppServices"
import { type LockAccess, MAX_LOCK_NAME_LENGTH } from "core/locks/lock"
import { createLockRecord, getSessionFields, getStatusFields } from "core/locks/lockRecords"
import type { StoredCredential } from "core/storage/CredentialRepository"
import { LockError } from "core/transport/LockError"
import type { LockSession, LockStatus } from "core/transport/lockTypes"
import type { Unsubscribe } from "core/utils/Emitter"
import { parseName } from "core/validation/parseName"
import { parsePin } from "core/validation/parsePin"

import type { CredentialStore } from "./CredentialStore"
import type { LockModel } from "./LockModel"
import type { LockStore } from "./LockStore"

/** The form's values as typed. */
export interface AddLockInput {
  serial: string
  pin: string
  name: string
  groupId: string | null
}

interface PairingAttempt {
  serial: string
  pin: string
  signal: AbortSignal | undefined
}

interface Pairing {
  bleId: string
  credential: StoredCredential
  session: LockSession
}

/** Exchanges a PIN for a credential. Nothing is stored unless the lock accepts the PIN. */
export class PairingStore {
  constructor(
    private readonly services: Pick<AppServices, "lockTransport" | "clock">,
    private readonly locks: LockStore,
    private readonly credentials: CredentialStore,
    private readonly sessions: SessionStore,
    private readonly pool: ConnectionPool,
    private readonly scan: ScanStore,
    private readonly settings: SettingsStore,
    private readonly adminSessions: AdminSessionStore,
  ) {}

  /** If `signal` aborts before this settles, it rejects with `cancelled` and no lock is added. */
  async addLock(
    { serial, groupId, ...input }: AddLockInput,
    signal?: AbortSignal,
  ): Promise<LockModel> {
    const pin = parsePin(input.pin)
    const name = parseName(input.name, MAX_LOCK_NAME_LENGTH)
    this.locks.assertCanAdd([serial])
    const lock = await this.pair(
      { serial, pin, signal },
      async ({ bleId, credential, session }) => {
        const now = this.services.clock.getWallTimeMs()
        const identity = { serial, model: session.model, name, groupId }
        const record = {
          ...createLockRecord(identity, credential.access, now),
          ...getSessionFields(bleId, session, now),
        }
        await this.locks.add([{ record, credential }])
        return this.locks.getById(record.id)
      },
    )
    if (signal?.aborted) {
      await this.locks.remove(lock)
      throw new LockError("cancelled", `signal aborted while serial ${serial} was being stored`)
    }
    return lock
  }

  /**
   * Replaces a missing, refused or shared credential. The lock keeps its name and activity.
   * `signal` cancels it until the lock has accepted the PIN.
   */
  async restoreAccess(lock: LockModel, pinText: string, signal?: AbortSignal): Promise<void> {
    const attempt = { serial: lock.serial, pin: parsePin(pinText), signal }
    await this.pair(attempt, async ({ credential }) => {
      await this.credentials.replaceCredential(lock, credential)
      return lock
    })
  }

  private async pair(
    attempt: PairingAttempt,
    store: (pairing: Pairing) => Promise<LockModel>,
  ): Promise<LockModel> {
    const transport = this.services.lockTransport
    return this.pool.withReservedSlot(async () => {
      const pairing = await this.writePin(attempt)
      const stopTracking = this.trackStatus(attempt.serial, pairing)
      const lock = await store(pairing)
        .catch((error: unknown) => {
          transport.disconnect(pairing.bleId)
          throw error
        })
        .finally(stopTracking)
      if (lock.record.credentialLevel === "admin") {
        this.adminSessions.openSession(lock, attempt.pin)
      }
      this.sessions.adopt(lock, pairing.bleId, pairing.session)
      // A disconnection during the storage writes had no open link to apply to.
      await transport.readStatus(pairing.bleId).catch(() => {
        this.sessions.close(lock)
      })
      return lock
    })
  }

  /** Keeps `pairing` and any stored record current until `SessionStore` adopts the session. */
  private trackStatus(serial: string, pairing: Pairing): Unsubscribe {
    const applyStatus = (status: LockStatus): void => {
      pairing.session = { ...pairing.session, status }
      const storedLock = this.locks.findBySerial(serial)
      if (storedLock) {
        const lastSeenAt = this.services.clock.getWallTimeMs()
        this.locks.report(storedLock, { ...getStatusFields(status), lastSeenAt })
      }
    }
    applyStatus(pairing.session.status)
    return this.services.lockTransport.subscribeToStatus(({ bleId, status }) => {
      if (bleId === pairing.bleId) {
        applyStatus(status)
      }
    })
  }

  private async writePin({ serial, pin, signal }: PairingAttempt): Promise<Pairing> {
    const storedLock = this.locks.findBySerial(serial)
    const bleId = storedLock?.link.bleId ?? this.scan.getRecentBleId(serial)
    if (bleId === undefined) {
      throw new LockError("out_of_range", `serial ${serial} is not advertising`)
    }
    if (storedLock) {
      this.sessions.close(storedLock)
    }
    const options = { serial, pin, label: this.settings.userLabel }
    const transport = this.services.lockTransport
    const disconnect = (): void => transport.disconnect(bleId)
    signal?.addEventListener("abort", disconnect)
    const { credential, level, session } = await transport
      .writePin(bleId, options)
      .finally(() => signal?.removeEventListener("abort", disconnect))
    const access: LockAccess = {
      credentialId: transport.getCredentialId(credential),
      credentialLevel: level,
      addedVia: "pin",
      shareExpiresAt: null,
      shareIssuedAt: null,
    }
    return { bleId, session, credential: { credential, access } }
  }
}
