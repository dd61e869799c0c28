import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { IconName } from "app/components/base/icons"
import { IconTile } from "app/components/base/IconTile"
import type { LockModel } from "app/models/locks/LockModel"
import type { Tone } from "app/theme/colors"
import type { LockState } from "core/locks/lock"

const STATE_ICONS: Record<LockState, IconName> = {
  locked: "locked",
  unlocked: "unlocked",
  unknown: "lock-key",
}

/** A state that may be out of date is neutral. */
export function getLockTone(lock: LockModel): Tone {
  if (!lock.isReachable || lock.record.state === "unknown") {
    return "neutral"
  }
  return lock.record.state === "locked" ? "primary" : "unlocked"
}

export const LockTile = observer(function LockTile({ lock }: { lock: LockModel }): ReactElement {
  return <IconTile icon={STATE_ICONS[lock.record.state]} tone={getLockTone(lock)} />
})
