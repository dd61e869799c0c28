import { usePreventRemove } from "@react-navigation/native"
import noop from "lodash/noop"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { translate } from "app/i18n/translate"
import type { RootScreenProps } from "app/navigators/routes"
import { useRouteLock } from "app/navigators/useRouteLock"

import { AdminGate } from "./AdminGate"
import { ChangePinForm } from "./ChangePinForm"
import { OutcomeView } from "./OutcomeView"
import { PushedScreen } from "./PushedScreen"
import { usePinChange } from "./usePinChange"

export const ChangePinScreen = observer(function ChangePinScreen({
  navigation,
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
          <PushedScreen
            title={translate(`admin.changePin.${level}.title`)}
            footer={<Button label={translate("common.done")} onPress={() => navigation.goBack()} />}
          >
            {change.outcome === "confirmed" ? (
              <OutcomeView
                icon="check-bold"
                tone="primary"
                title={translate(`admin.changePin.${level}.doneTitle`)}
                message={translate(`admin.changePin.${level}.done`, { name: lock.record.name })}
              />
            ) : (
              <OutcomeView
                icon="warning-fill"
                tone="unlocked"
                title={translate("admin.changePin.unconfirmedTitle")}
                message={translate("admin.pinUnconfirmed")}
              />
            )}
          </PushedScreen>
        )}
      </AdminGate>
      <DiscardGuard hasInput={isEditing && (change.pin !== "" || change.repeatedPin !== "")} />
    </>
  )
})
