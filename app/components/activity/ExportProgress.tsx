import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { ProgressBar } from "app/components/base/ProgressBar"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { sizes } from "app/theme/spacing"

interface ExportProgressProps {
  percent: number
  onStop: () => void
}

/** As tall as the button that it replaces, so that a sheet keeps its height. */
export function ExportProgress({ percent, onStop }: ExportProgressProps): ReactElement {
  const label = translate("activity.export.preparing")
  useAnnouncement(label)
  return (
    <Row gap="lg" style={{ minHeight: sizes.control }}>
      <Stack isFlexible gap="sm">
        <Row justify="space-between" canWrap>
          <Text preset="label">{label}</Text>
          <Text preset="label" color="textSecondary" isTabular>
            {translate("status.percent", { percent })}
          </Text>
        </Row>
        <ProgressBar label={label} progress={percent / 100} />
      </Stack>
      <Button
        isCompact
        preset="secondary"
        label={translate("activity.export.stop")}
        accessibilityLabel={translate("activity.export.stopLabel")}
        onPress={onStop}
      />
    </Row>
  )
}
