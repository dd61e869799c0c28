import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { announceMessage } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { getStateText } from "app/components/locks/lockText"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { getOfferedCommand, type LockListStore } from "app/models/lockList/LockListStore"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

interface LockRowButtonProps {
  list: LockListStore
  lock: LockModel
  isDisabled: boolean
}

export const LockRowButton = observer(function LockRowButton({
  list,
  lock,
  isDisabled,
}: LockRowButtonProps): ReactElement {
  const { bluetooth, commands } = useAppStores()
  const navigation = useRootNavigation()
  const { name } = lock.record

  async function sendCommand(): Promise<void> {
    const { result } = await list.sendCommand(lock)
    if (result === "ok") {
      announceMessage(`${name}, ${getStateText(lock)}`)
    }
  }

  if (lock.accessProblem) {
    return (
      <Button
        preset="secondary"
        isCompact
        label={translate("locks.row.enterPin")}
        accessibilityLabel={translate("locks.row.enterPinFor", { name })}
        isDisabled={isDisabled || !bluetooth.isReady}
        onPress={() => navigation.navigate("RestoreAccess", { lockId: lock.id })}
      />
    )
  }
  const command = commands.getPendingCommand(lock) ?? getOfferedCommand(lock)
  return (
    <Button
      preset="secondary"
      isCompact
      label={translate(`status.command.${command}`)}
      accessibilityLabel={translate(`locks.row.command.${command}`, { name })}
      isDisabled={isDisabled || !bluetooth.isReady}
      isLoading={bluetooth.isReady && !commands.canSend(lock)}
      onPress={() => void sendCommand()}
    />
  )
})
