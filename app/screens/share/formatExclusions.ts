import partition from "lodash/partition"

import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"
import { formatNameList } from "app/models/sharing/shareTexts"

/** Names the locks that cannot be shared, with one line for each reason. */
export function formatExclusions(excludedLocks: readonly LockModel[]): string {
  const [sharedLocks, inaccessibleLocks] = partition(excludedLocks, (lock) => lock.isShared)
  return [...formatLine("shared", sharedLocks), ...formatLine("no_access", inaccessibleLocks)].join(
    "\n",
  )
}

function formatLine(reason: "shared" | "no_access", locks: LockModel[]): string[] {
  const names = formatNameList(locks.map(({ record }) => record.name))
  return locks.length > 0 ? [translate(`sharing.form.exclusion.${reason}`, { names })] : []
}
