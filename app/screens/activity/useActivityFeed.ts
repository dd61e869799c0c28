import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"

import { ActivityFeed } from "app/models/activity/ActivityFeed"
import { useAppStores } from "app/models/AppContext"

/** A feed that runs only while the calling screen is focused. */
export function useActivityFeed(lockId: string | null): ActivityFeed {
  const stores = useAppStores()
  const [feed] = useState(() => new ActivityFeed(stores, lockId))
  useFocusEffect(useCallback(() => feed.start(), [feed]))
  return feed
}
