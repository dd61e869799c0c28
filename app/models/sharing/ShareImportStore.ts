import { action, makeObservable, observable } from "mobx"

import type { SessionStore } from "app/models/connections/SessionStore"
import type { CredentialStore } from "app/models/locks/CredentialStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockStore, NewLock } from "app/models/locks/LockStore"
import type { AppServices } from "app/services/AppServices"
import { MAX_LOCK_NAME_LENGTH } from "core/locks/lock"
import { createLockRecord } from "core/locks/lockRecords"
import { ShareError } from "core/sharing/ShareError"
import { isShareExpired } from "core/sharing/shareExpiry"
import type { SharePayload } from "core/sharing/sharePayload"
import { decodeShareText } from "core/sharing/shareUrl"
import type { StoredCredential } from "core/storage/CredentialRepository"
import { LockError } from "core/transport/LockError"
import type { Unsubscribe } from "core/utils/Emitter"
import { parseName } from "core/validation/parseName"

/** Reads shares from links and pasted text, and adds their locks. It needs no radio. */
export class ShareImportStore {
  /** A link that opened the app. It waits here, in memory, until the import screen takes it. */
  incomingUrl: string | null = null

  constructor(
    private readonly services: Pick<AppServices, "lockTransport" | "clock" | "incomingUrls">,
    private readonly locks: LockStore,
    private readonly credentials: CredentialStore,
    private readonly sessions: SessionStore,
  ) {
    makeObservable(this, { incomingUrl: observable, setIncomingUrl: action })
  }

  start(): Unsubscribe {
    return this.services.incomingUrls.subscribe((url) => {
      this.setIncomingUrl(url)
    })
  }

  setIncomingUrl(url: string | null): void {
    this.incomingUrl = url
  }

  /** Throws a `ShareError`, or a `LockError` with code `share_expired`. */
  parseShare(text: string): SharePayload[] {
    const payloads = decodeShareText(text)
    const transport = this.services.lockTransport
    if (!payloads.every(({ credential }) => transport.isShareCredential(credential))) {
      throw new ShareError("incomplete", "a payload's credential is not a share credential")
    }
    this.assertNotExpired(payloads)
    return payloads
  }

  /**
   * Replaces the credentials of the locks that are present, then adds the others to `groupId`.
   * If it rejects, no lock was added.
   */
  async importLocks(payloads: readonly SharePayload[], groupId: string | null): Promise<void> {
    this.assertNotExpired(payloads)
    const newLocks: NewLock[] = []
    const presentLocks: { lock: LockModel; payload: SharePayload }[] = []
    for (const payload of payloads) {
      const lock = this.locks.findBySerial(payload.serial)
      if (lock) {
        presentLocks.push({ lock, payload })
      } else {
        newLocks.push(this.createNewLock(payload, groupId))
      }
    }
    this.locks.assertCanAdd(newLocks.map(({ record }) => record.serial))
    for (const { lock, payload } of presentLocks) {
      await this.credentials.replaceCredential(lock, this.createCredential(payload))
      this.sessions.restart(lock)
    }
    await this.locks.add(newLocks)
  }

  private assertNotExpired(payloads: readonly SharePayload[]): void {
    const now = this.services.clock.getWallTimeMs()
    if (payloads.some(({ expiresAt }) => isShareExpired(expiresAt, now))) {
      throw new LockError("share_expired", `a payload's expiresAt is not after ${now}`)
    }
  }

  private createNewLock(payload: SharePayload, groupId: string | null): NewLock {
    const credential = this.createCredential(payload)
    const name = parseName(payload.name, MAX_LOCK_NAME_LENGTH)
    const identity = { serial: payload.serial, model: payload.model, name, groupId }
    const now = this.services.clock.getWallTimeMs()
    return { record: createLockRecord(identity, credential.access, now), credential }
  }

  private createCredential({
    credential,
    level,
    expiresAt,
    issuedAt,
  }: SharePayload): StoredCredential {
    return {
      credential,
      access: {
        credentialId: this.services.lockTransport.getCredentialId(credential),
        credentialLevel: level,
        addedVia: "share",
        shareExpiresAt: expiresAt,
        shareIssuedAt: issuedAt ?? null,
      },
    }
  }
}
