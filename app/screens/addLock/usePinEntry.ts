import { useEffect, useState } from "react"

import { useAppStores } from "app/models/AppContext"
import { PinEntry } from "app/models/locks/PinEntry"

/** The screen's PIN entry. Closing the screen cancels the attempt in progress. */
export function usePinEntry(): PinEntry {
  const { time } = useAppStores()
  const [pinEntry] = useState(() => new PinEntry(time))
  useEffect(() => () => pinEntry.cancel(), [pinEntry])
  return pinEntry
}
