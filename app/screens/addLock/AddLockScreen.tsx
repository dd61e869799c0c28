import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { RootScreenProps } from "app/navigators/routes"

import { BluetoothPrompt } from "./BluetoothPrompt"
import { ScanResults } from "./ScanResults"

export const AddLockScreen = observer(function AddLockScreen({
  navigation,
}: RootScreenProps<"AddLock">): ReactElement {
  const { status } = useAppStores().bluetooth
  const canScan = status === "ready" || status === "checking"
  return (
    <PushedScreen
      preset={canScan ? "fixed" : "scroll"}
      title={translate("addLock.title")}
      footer={
        <Button
          preset="secondary"
          icon="clipboard-text"
          label={translate("addLock.pasteShare")}
          onPress={() => navigation.navigate("ImportShare")}
        />
      }
    >
      {canScan ? <ScanResults /> : <BluetoothPrompt status={status} />}
    </PushedScreen>
  )
})
