import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

import { SignalBars } from "./SignalBars"

interface SignalRowProps {
  serial: string
  /** Defaults to the advertised name. */
  name?: string
  onPress?: () => void
}

/** A lock and the current strength of its signal. */
export const SignalRow = observer(function SignalRow({
  serial,
  name = translate("addLock.advertisedName", { serial }),
  onPress,
}: SignalRowProps): ReactElement {
  const { scan } = useAppStores()
  const signal = scan.signalsBySerial.get(serial)
  const absence = scan.isScanning && !scan.isDelayed ? "out_of_range" : "disconnected"
  return (
    <ListRow
      icon="lock-key"
      tone="neutral"
      title={name}
      subtitle={translate(
        signal ? `addLock.scan.signal.${signal}` : `status.connection.${absence}`,
      )}
      trailing={signal && <SignalBars signal={signal} />}
      onPress={onPress}
    />
  )
})
