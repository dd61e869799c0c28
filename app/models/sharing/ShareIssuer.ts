import { nanoid } from "nanoid"

import { translate } from "app/i18n/translate"
import type { CredentialStore } from "app/models/locks/CredentialStore"
import type { LockModel } from "app/models/locks/LockModel"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import type { AppServices } from "app/services/AppServices"
import { MAX_USER_LABEL_LENGTH } from "core/settings/settings"
import type { IssuedShare, SharedLock } from "core/sharing/issuedShare"
import { computeShareExpiry, type ShareExpiryDays } from "core/sharing/shareExpiry"
import { SHARE_VERSION, type SharePayload } from "core/sharing/sharePayload"
import { encodeShareUrl } from "core/sharing/shareUrl"
import { parseName } from "core/validation/parseName"

import type { IssuedShareStore } from "./IssuedShareStore"

export interface ShareInput {
  /** Each must satisfy `canShare`. */
  locks: readonly LockModel[]
  groupName: string | null
  expiryDays: ShareExpiryDays
  /** As typed. Blank if the share names no recipient. */
  recipient: string
}

export interface CreatedShare {
  share: IssuedShare
  /** A bearer secret. It is never stored. */
  url: string
}

type ShareTerms = Pick<IssuedShare, "groupName" | "createdAt" | "recipient" | "expiresAt">

export function canShare(lock: LockModel): boolean {
  return !lock.isShared && !lock.accessProblem
}

/** Creates shares without the radio. */
export class ShareIssuer {
  constructor(
    private readonly services: Pick<AppServices, "lockTransport" | "clock">,
    private readonly credentials: CredentialStore,
    private readonly settings: SettingsStore,
    private readonly issuedShares: IssuedShareStore,
  ) {}

  /** The URL is returned only after the record that can revoke it is stored. */
  async createShare({ locks, groupName, ...input }: ShareInput): Promise<CreatedShare> {
    const createdAt = this.services.clock.getWallTimeMs()
    const terms = {
      groupName,
      createdAt,
      recipient: input.recipient.trim() ? parseName(input.recipient, MAX_USER_LABEL_LENGTH) : null,
      expiresAt: computeShareExpiry(input.expiryDays, createdAt),
    }
    const entries = await Promise.all(locks.map((lock) => this.createEntry(lock, terms)))
    const url = encodeShareUrl(entries.map(({ payload }) => payload))
    const share: IssuedShare = {
      ...terms,
      id: nanoid(),
      isRevocationRequested: false,
      locks: entries.map(({ sharedLock }) => sharedLock),
    }
    await this.issuedShares.add(share)
    return { share, url }
  }

  private async createEntry(
    lock: LockModel,
    { groupName, createdAt, recipient, expiresAt }: ShareTerms,
  ): Promise<{ payload: SharePayload; sharedLock: SharedLock }> {
    const issuerCredential = await this.credentials.getCredential(lock)
    const { serial, model, name, shareEpoch, logSequence, credentialId } = lock.record
    const sharer = this.settings.userLabel
    const { credential, shareId } = this.services.lockTransport.createShareCredential(
      issuerCredential,
      {
        shareEpoch,
        afterSequence: logSequence,
        expiresAt,
        label: recipient ?? translate("events.sharedBy", { sharer }),
      },
    )
    return {
      payload: {
        v: SHARE_VERSION,
        serial,
        model,
        name,
        level: "user",
        credential,
        expiresAt,
        issuedAt: createdAt,
        sharer,
        groupName: groupName ?? undefined,
      },
      sharedLock: {
        serial,
        name,
        shareId,
        shareEpoch,
        issuerCredentialId: credentialId,
        isRevoked: false,
      },
    }
  }
}
