import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { useAsyncAction } from "app/utils/useAsyncAction"

/** Says why the controls of every lock are disabled. Renders nothing if Bluetooth works. */
export const BluetoothBanner = observer(function BluetoothBanner(): ReactElement | null {
  const { bluetooth } = useAppStores()
  const { run, error } = useAsyncAction()
  const { status } = bluetooth
  if (status === "ready" || status === "checking") {
    return null
  }
  const action =
    status === "permission_needed"
      ? {
          label: translate("shell.bluetooth.allow"),
          onPress: () => run(() => bluetooth.requestPermission()),
        }
      : {
          label: translate("shell.bluetooth.openSettings"),
          onPress: () => run(() => bluetooth.openSettings()),
        }
  return (
    <Banner
      tone="unlocked"
      icon="bluetooth-slash"
      title={translate(`shell.bluetooth.${status}.title`)}
      message={translate(
        error ? "shell.bluetooth.openFailed" : `shell.bluetooth.${status}.message`,
      )}
      action={status === "unsupported" ? undefined : action}
    />
  )
})
