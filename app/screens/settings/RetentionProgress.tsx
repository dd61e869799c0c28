import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ProgressBar } from "app/components/base/ProgressBar"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import type { RetentionChange } from "app/models/settings/RetentionChange"

interface RetentionProgressProps {
  change: RetentionChange
  step: "counting" | "trimming"
}

export const RetentionProgress = observer(function RetentionProgress({
  change,
  step,
}: RetentionProgressProps): ReactElement {
  const label = translate(`settings.retention.${step}`)
  return (
    <Stack gap="sm">
      <Text preset="caption" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} progress={change.progress} />
    </Stack>
  )
})
