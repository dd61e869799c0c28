import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { QuickAction } from "app/models/commands/QuickAction"

interface QuickActionButtonsProps {
  action: QuickAction
  onDone: () => void
}

/** Done takes the position of Stop, so a late tap on Stop never retries. */
export const QuickActionButtons = observer(function QuickActionButtons({
  action,
  onDone,
}: QuickActionButtonsProps): ReactElement {
  const { bluetooth, quickActions } = useAppStores()
  if (action.isRunning) {
    return (
      <Button
        preset="secondary"
        label={translate(action.isStopped ? "quickAction.stopping" : "quickAction.stop")}
        isLoading={action.isStopped}
        onPress={() => action.stop()}
      />
    )
  }
  const hasFailures = action.failedLocks.length > 0
  const hasCancellations = action.cancelledLocks.length > 0
  return (
    <>
      {hasFailures && (
        <Button
          label={translate("quickAction.retry")}
          isDisabled={!bluetooth.isReady}
          onPress={() => void quickActions.retryFailed()}
        />
      )}
      {hasCancellations && (
        <Button
          preset={hasFailures ? "secondary" : "primary"}
          label={translate(`quickAction.sendCancelled.${action.command}`)}
          isDisabled={!bluetooth.isReady}
          onPress={() => void quickActions.sendCancelled()}
        />
      )}
      <Button
        preset={hasFailures || hasCancellations ? "plain" : "primary"}
        label={translate("common.done")}
        onPress={onDone}
      />
    </>
  )
})
