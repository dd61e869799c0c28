import attempt from "lodash/attempt"
import difference from "lodash/difference"
import isError from "lodash/isError"
import partition from "lodash/partition"
import xor from "lodash/xor"
import { action, makeObservable, observable, observableRef, runInAction } from "mobx"

import { getErrorMessage } from "app/i18n/getErrorMessage"
import type { AppStores } from "app/models/AppStores"
import type { LockModel } from "app/models/locks/LockModel"
import { MAX_USER_LABEL_LENGTH } from "core/settings/settings"
import type { ShareExpiryDays } from "core/sharing/shareExpiry"
import { MAX_SHARE_LOCK_COUNT } from "core/sharing/sharePayload"
import { parseName } from "core/validation/parseName"

import { canShare, type CreatedShare } from "./ShareIssuer"

/** The share form's input, and the share that it creates. */
export class ShareDraft {
  readonly shareableLocks: LockModel[]
  readonly excludedLocks: LockModel[]
  readonly groupName: string | null
  deselectedLocks: LockModel[] = []
  /** The shortest option, so that a share created in a hurry does the least harm. */
  expiryDays: ShareExpiryDays = 1
  sharer: string
  recipient = ""
  createdShare: CreatedShare | null = null

  constructor(
    private readonly stores: Pick<AppStores, "groups" | "locks" | "settings" | "shareIssuer">,
    lockIds: readonly string[],
    groupId: string | null,
  ) {
    const locks = lockIds.flatMap((lockId) => stores.locks.findById(lockId) ?? [])
    const [shareableLocks, excludedLocks] = partition(locks, canShare)
    this.shareableLocks = shareableLocks
    this.excludedLocks = excludedLocks
    this.groupName = stores.groups.findById(groupId)?.name ?? null
    this.sharer = stores.settings.userLabel
    makeObservable(this, {
      deselectedLocks: observableRef,
      expiryDays: observable,
      sharer: observable,
      recipient: observable,
      createdShare: observableRef,
      toggleLock: action,
      deselectExcessLocks: action,
      setFields: action,
    })
  }

  get selectedLocks(): LockModel[] {
    return difference(this.shareableLocks, this.deselectedLocks)
  }

  get excessLockCount(): number {
    return Math.max(0, this.selectedLocks.length - MAX_SHARE_LOCK_COUNT)
  }

  get sharerError(): string | null {
    return findLabelError(this.sharer)
  }

  get recipientError(): string | null {
    return this.recipient.trim() ? findLabelError(this.recipient) : null
  }

  get hasTypedText(): boolean {
    return this.recipient.trim() !== "" || this.hasNewSharer
  }

  get isValid(): boolean {
    const isSelectionValid = this.selectedLocks.length > 0 && this.excessLockCount === 0
    return isSelectionValid && !this.sharerError && !this.recipientError
  }

  private get hasNewSharer(): boolean {
    return this.sharer !== this.stores.settings.userLabel
  }

  toggleLock(lock: LockModel): void {
    this.deselectedLocks = xor(this.deselectedLocks, [lock])
  }

  deselectExcessLocks(): void {
    const keptLocks = this.selectedLocks.slice(0, MAX_SHARE_LOCK_COUNT)
    this.deselectedLocks = difference(this.shareableLocks, keptLocks)
  }

  setFields(fields: Partial<Pick<ShareDraft, "expiryDays" | "sharer" | "recipient">>): void {
    Object.assign(this, fields)
  }

  /** Also saves `sharer` as this phone's label. */
  async createShare(): Promise<void> {
    const { selectedLocks: locks, groupName, expiryDays, recipient } = this
    if (this.hasNewSharer) {
      await this.stores.settings.setUserLabel(this.sharer)
    }
    const input = { locks, groupName, expiryDays, recipient }
    const createdShare = await this.stores.shareIssuer.createShare(input)
    runInAction(() => (this.createdShare = createdShare))
  }
}

function findLabelError(text: string): string | null {
  const result = attempt(parseName, text, MAX_USER_LABEL_LENGTH)
  return isError(result) ? getErrorMessage(result) : null
}
