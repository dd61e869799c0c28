import { MAX_GROUP_COUNT, MAX_GROUP_DEPTH } from "core/groups/group"
import { GroupError } from "core/groups/GroupError"
import { ShareError } from "core/sharing/ShareError"
import { MAX_SHARE_LOCK_COUNT } from "core/sharing/sharePayload"
import { StorageError } from "core/storage/StorageError"
import { LockError } from "core/transport/LockError"
import { InputError } from "core/validation/InputError"

import { translate } from "./translate"

/** Returns null for an error that is none of the app's typed errors, and so indicates a defect. */
export function findErrorMessage(error: unknown): string | null {
  if (error instanceof LockError) {
    return translate(`errors.lock.${error.code}`)
  }
  if (error instanceof StorageError) {
    return translate(`errors.storage.${error.code}`)
  }
  if (error instanceof InputError) {
    return translate(`errors.input.${error.code}`, { limit: error.limit ?? 0 })
  }
  if (error instanceof GroupError) {
    const limits = { maxDepth: MAX_GROUP_DEPTH, maxCount: MAX_GROUP_COUNT }
    return translate(`errors.group.${error.code}`, limits)
  }
  if (error instanceof ShareError) {
    return translate(`errors.share.${error.code}`, { maxCount: MAX_SHARE_LOCK_COUNT })
  }
  return null
}

/** What to tell the user about `error`. */
export function getErrorMessage(error: unknown): string {
  return findErrorMessage(error) ?? translate("errors.unexpected")
}
