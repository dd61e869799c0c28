import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { BluetoothIllustration } from "app/components/illustrations/BluetoothIllustration"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { BluetoothStatus } from "app/models/connections/BluetoothStore"
import { useAsyncAction } from "app/utils/useAsyncAction"

interface BluetoothPromptProps {
  status: Exclude<BluetoothStatus, "ready" | "checking">
}

/** Explains why the scan cannot start. The permission dialog opens only from its button. */
export function BluetoothPrompt({ status }: BluetoothPromptProps): ReactElement {
  const { bluetooth } = useAppStores()
  const { run, error } = useAsyncAction()
  return (
    <EmptyState
      illustration={<BluetoothIllustration />}
      title={translate(`addLock.bluetooth.${status}.title`)}
      message={translate(`addLock.bluetooth.${status}.message`)}
    >
      {error !== null && <Banner message={translate("shell.bluetooth.openFailed")} />}
      {status === "permission_needed" && (
        <Button
          label={translate("addLock.bluetooth.continue")}
          onPress={() => run(() => bluetooth.requestPermission())}
        />
      )}
      {(status === "off" || status === "permission_denied") && (
        <Button
          label={translate("shell.bluetooth.openSettings")}
          onPress={() => run(() => bluetooth.openSettings())}
        />
      )}
    </EmptyState>
  )
}
