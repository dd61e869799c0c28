import { bytesToHex, hexToBytes, randomBytes } from "@noble/hashes/utils.js"
import remove from "lodash/remove"
import sortBy from "lodash/sortBy"

import { ID_BYTE_COUNT, KEY_BYTE_COUNT } from "core/protocol/fields"
import type { GrantMessage } from "core/protocol/responses"
import type { AccessLevel } from "core/transport/lockTypes"

import type { LockClock } from "./LockClock"
import type { CredentialRecord, LockMemory, ShareRecord } from "./LockMemory"
import { RequestError } from "./RequestError"

const MAX_CREDENTIAL_COUNT = 50
const MAX_SHARE_COUNT = 250

export function isExpired(expiresAt: number | null, timeMs: number): boolean {
  return expiresAt !== null && expiresAt <= timeMs
}

/** The lock's credentials and share records. */
export class AccessTable {
  constructor(
    private readonly memory: LockMemory,
    private readonly clock: LockClock,
  ) {}

  findCredential(credentialId: string): CredentialRecord | undefined {
    return this.memory.credentials.find((record) => record.credentialId === credentialId)
  }

  findShare(issuerId: string, shareId: string): ShareRecord | undefined {
    return this.memory.shares.find(
      (record) => record.issuerId === issuerId && record.shareId === shareId,
    )
  }

  createCredential(level: AccessLevel, label: string): CredentialRecord {
    if (this.memory.credentials.length >= MAX_CREDENTIAL_COUNT) {
      if (level === "user") throw new RequestError("table_full")
      const [evicted] = sortBy(this.memory.credentials, [
        (record) => record.level === "admin",
        (record) => record.lastUsedAt ?? 0,
      ])
      this.deleteCredentials((record) => record === evicted)
    }
    const credential = {
      credentialId: createId(),
      key: bytesToHex(randomBytes(KEY_BYTE_COUNT)),
      grantId: createId(),
      level,
      label,
      lastUsedAt: null,
    }
    this.memory.credentials.push(credential)
    return credential
  }

  /** Returns the share's record, which is created at its first use or revocation. */
  recordShare(
    share: Pick<ShareRecord, "issuerId" | "shareId" | "label" | "expiresAt">,
  ): ShareRecord {
    const existingRecord = this.findShare(share.issuerId, share.shareId)
    if (existingRecord) return existingRecord
    const { shares } = this.memory
    if (shares.length >= MAX_SHARE_COUNT) {
      const freedRecords = remove(shares, (record) => this.isShareExpired(record))
      if (freedRecords.length === 0) throw new RequestError("table_full")
    }
    const record = { ...share, grantId: createId(), lastUsedAt: null, isRevoked: false }
    shares.push(record)
    return record
  }

  /** Ends the access that depended on the previous PIN of `level`, except `caller`'s own. */
  revokeLevel(level: AccessLevel, caller: CredentialRecord): void {
    this.deleteCredentials((record) => record.level === level && record !== caller)
    if (level === "user") {
      this.memory.shareEpoch += 1
      this.memory.shares = []
    }
  }

  revokeGrant(grantId: string, caller: CredentialRecord): void {
    const share = this.getLiveShares().find((record) => record.grantId === grantId)
    const credential = this.memory.credentials.find((record) => record.grantId === grantId)
    if (share) {
      share.isRevoked = true
    } else if (credential && credential !== caller) {
      this.deleteCredentials((record) => record === credential)
    } else {
      throw new RequestError("invalid_request")
    }
  }

  listGrants(caller: CredentialRecord): GrantMessage[] {
    const liveShares = this.getLiveShares()
    return this.memory.credentials.flatMap((credential): GrantMessage[] => [
      {
        ...describeRecord(credential),
        accessType: credential.level,
        expiresAt: null,
        issuerGrantId: null,
        isCaller: credential === caller,
      },
      ...liveShares
        .filter((share) => share.issuerId === credential.credentialId)
        .map((share) => ({
          ...describeRecord(share),
          accessType: "share" as const,
          expiresAt: share.expiresAt,
          issuerGrantId: hexToBytes(credential.grantId),
          isCaller: false,
        })),
    ])
  }

  private getLiveShares(): ShareRecord[] {
    return this.memory.shares.filter((share) => !share.isRevoked && !this.isShareExpired(share))
  }

  private isShareExpired(share: ShareRecord): boolean {
    return isExpired(share.expiresAt, this.clock.getTimeMs())
  }

  private deleteCredentials(predicate: (record: CredentialRecord) => boolean): void {
    for (const { credentialId } of remove(this.memory.credentials, predicate)) {
      remove(this.memory.shares, (share) => share.issuerId === credentialId)
    }
  }
}

function createId(): string {
  return bytesToHex(randomBytes(ID_BYTE_COUNT))
}

function describeRecord({
  grantId,
  label,
  lastUsedAt,
}: CredentialRecord | ShareRecord): Pick<GrantMessage, "grantId" | "label" | "lastUsedAt"> {
  return { grantId: hexToBytes(grantId), label, lastUsedAt }
}
