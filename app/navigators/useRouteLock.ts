import { useState } from "react"

import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"

/** The lock that a screen was opened for. It stays valid while the screen closes after a removal. */
export function useRouteLock(lockId: string): LockModel {
  const { locks } = useAppStores()
  const [lock] = useState(() => locks.getById(lockId))
  return lock
}
