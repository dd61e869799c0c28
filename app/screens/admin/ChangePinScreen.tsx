import { usePreventRemove } from "@react-navigation/native"
import noop from "lodash/noop"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { AdminGate } from "app/components/admin/AdminGate"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { ChangePinForm } from "./ChangePinForm"
import { PinChangeOutcome } from "./PinChangeOutcome"
import { usePinChange } from "./usePinChange"

export const ChangePinScreen = observer(function ChangePinScreen({
  route,
}: RootScreenProps<"ChangePin">): ReactElement {
  const { lockId, level } = route.params
  const lock = useRouteLock(lockId)
  // Held above the gate, so that the typed PINs outlast the end of a session.
  const change = usePinChange(lock, level)
  const isEditing = !change.isPending && change.outcome === null
  // Leaving now would hide an outcome that says which PIN opens the lock.
  usePreventRemove(change.isPending, noop)

  return (
    <>
      <AdminGate lock={lock} isPromptDeferred={!isEditing}>
        {change.outcome === null ? (
          <ChangePinForm lock={lock} level={level} change={change} />
        ) : (
          <PinChangeOutcome lock={lock} level={level} outcome={change.outcome} />
        )}
      </AdminGate>
      <DiscardGuard hasInput={isEditing && (change.pin !== "" || change.repeatedPin !== "")} />
    </>
  )
})
