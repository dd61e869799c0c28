import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { PinField } from "app/components/base/PinField"
import { formatCountdown } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import type { PinEntry } from "app/models/locks/PinEntry"

interface PinEntryFieldProps {
  entry: PinEntry
  error: string | undefined
  isDisabled: boolean
  onClearError: () => void
  onSubmit: () => void
}

export const PinEntryField = observer(function PinEntryField({
  entry,
  error,
  isDisabled,
  onClearError,
  onSubmit,
}: PinEntryFieldProps): ReactElement {
  const countdown = formatCountdown(entry.retryInSeconds)
  const waitKey = `addLock.pin.wait.${entry.blockedLevel ?? "both"}` as const
  return (
    <>
      <PinField
        label={translate("addLock.pin.label")}
        hint={translate("addLock.pin.hint")}
        value={entry.text}
        error={error}
        isDisabled={isDisabled}
        autoFocus
        onChangeText={(text) => {
          entry.setText(text)
          if (error) {
            onClearError()
          }
        }}
        onSubmitEditing={onSubmit}
      />
      {/* A neutral banner is not announced, which this one would be every second. */}
      {entry.retryInSeconds > 0 && (
        <Banner
          tone="neutral"
          icon="timer-fill"
          title={translate(`${waitKey}.title`, { countdown })}
          message={translate(`${waitKey}.message`)}
        />
      )}
    </>
  )
})
