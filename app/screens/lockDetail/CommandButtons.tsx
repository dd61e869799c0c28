import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { Row } from "app/components/base/Row"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import type { LockCommand } from "core/transport/lockTypes"

/** `CommandStore` ignores the second tap of a double tap, whichever button is under it by then. */
export const CommandButtons = observer(function CommandButtons({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const { bluetooth, commands } = useAppStores()
  const pendingCommand = commands.getPendingCommand(lock)
  const isUnlocked = lock.record.state === "unlocked"
  const canUnlockAgain = isUnlocked && lock.record.delayEnabled
  const nextCommand = isUnlocked ? "lock" : "unlock"
  // Connecting can reveal another state, but a single button keeps naming the pending command.
  const mainCommand = canUnlockAgain ? "lock" : (pendingCommand ?? nextCommand)

  function isDisabled(command: LockCommand): boolean {
    return !bluetooth.isReady || (pendingCommand !== undefined && pendingCommand !== command)
  }

  return (
    <Row canWrap>
      {canUnlockAgain && (
        <Button
          isFlexible
          preset="secondary"
          label={translate(
            pendingCommand === "unlock" ? "status.pendingCommand.unlock" : "lockDetail.unlockAgain",
          )}
          isLoading={pendingCommand === "unlock"}
          isDisabled={isDisabled("unlock")}
          onPress={() => void commands.send(lock, "unlock")}
        />
      )}
      <Button
        isFlexible
        icon={mainCommand === "lock" ? "locked" : "unlocked"}
        label={translate(
          pendingCommand === mainCommand
            ? `status.pendingCommand.${mainCommand}`
            : `status.command.${mainCommand}`,
        )}
        isLoading={pendingCommand === mainCommand}
        isDisabled={isDisabled(mainCommand)}
        onPress={() => void commands.send(lock, mainCommand)}
      />
    </Row>
  )
})
