import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { getAdminErrorMessage } from "app/components/admin/getAdminErrorMessage"
import { Button } from "app/components/base/Button"
import { OutcomeView } from "app/components/layout/OutcomeView"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { BluetoothBanner } from "app/components/locks/BluetoothBanner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { FirmwareUpdate } from "app/models/firmware/FirmwareUpdate"
import { useRootNavigation } from "app/navigators/routes"

interface UpdateOutcomeProps {
  update: FirmwareUpdate
  onRetry: () => void
}

export const UpdateOutcome = observer(function UpdateOutcome({
  update: { lock, phase, error },
  onRetry,
}: UpdateOutcomeProps): ReactElement {
  const navigation = useRootNavigation()
  const { bluetooth } = useAppStores()
  const version = lock.record.firmware ?? ""
  const footer =
    phase === "incomplete" ? (
      <Button
        label={translate("firmware.incomplete.retry")}
        isDisabled={!bluetooth.isReady}
        onPress={onRetry}
      />
    ) : (
      <Button
        preset={phase === "succeeded" ? "primary" : "secondary"}
        label={translate(phase === "succeeded" ? "common.done" : "common.close")}
        onPress={() => navigation.goBack()}
      />
    )
  return (
    <PushedScreen title={translate("firmware.title")} subtitle={lock.record.name} footer={footer}>
      <BluetoothBanner />
      {phase === "succeeded" && (
        <OutcomeView
          icon="check-bold"
          tone="primary"
          title={translate("firmware.succeeded.title")}
          message={translate("firmware.succeeded.message", { name: lock.record.name, version })}
        />
      )}
      {phase === "incomplete" && (
        <OutcomeView
          icon="warning-fill"
          tone="error"
          title={translate("firmware.incomplete.title")}
          message={translate("firmware.incomplete.message", {
            version,
            cause:
              error === null
                ? translate("firmware.incomplete.notInstalled")
                : getAdminErrorMessage(error),
          })}
        />
      )}
      {phase === "unconfirmed" && (
        <OutcomeView
          icon="hourglass"
          tone="unlocked"
          title={translate("firmware.unconfirmed.title")}
          message={translate("firmware.unconfirmed.message")}
        />
      )}
    </PushedScreen>
  )
})
