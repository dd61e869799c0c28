import { observer } from "mobx-react-lite"
import { type ReactElement, useEffect, useState } from "react"

import { AdminGate } from "app/components/admin/AdminGate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { FirmwareOverview } from "./FirmwareOverview"
import { UpdateOutcome } from "./UpdateOutcome"
import { UpdateProgress } from "./UpdateProgress"

export const FirmwareScreen = observer(function FirmwareScreen({
  route,
}: RootScreenProps<"Firmware">): ReactElement {
  const lock = useRouteLock(route.params.lockId)
  const { adminSessions, firmware } = useAppStores()
  const [wasRefused, setWasRefused] = useState(false)
  const update = firmware.current?.lock === lock ? firmware.current : null
  useEffect(() => () => firmware.dismiss(), [firmware])

  function startUpdate(): void {
    firmware.dismiss()
    const image = firmware.findUpdate(lock)
    const isRefused = firmware.getRefusal(lock) !== null
    setWasRefused(isRefused)
    // A retry after the session has ended leads to the PIN prompt instead.
    if (image && !isRefused && adminSessions.hasSession(lock)) {
      void firmware.install(lock, image)
    }
  }

  return (
    <AdminGate lock={lock} isPromptDeferred={update !== null}>
      {!update && (
        <FirmwareOverview
          lock={lock}
          refusal={wasRefused ? firmware.getRefusal(lock) : null}
          onStart={startUpdate}
        />
      )}
      {update?.isRunning && <UpdateProgress update={update} />}
      {update && !update.isRunning && <UpdateOutcome update={update} onRetry={startUpdate} />}
    </AdminGate>
  )
})
