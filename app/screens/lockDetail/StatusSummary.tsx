import { observer } from "mobx-react-lite"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Divider } from "app/components/base/Divider"
import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { BatteryLevel } from "app/components/locks/BatteryLevel"
import { ConnectionDot } from "app/components/locks/ConnectionDot"
import { formatAge } from "app/i18n/formatDuration"
import { translate } from "app/i18n/translate"
import type { LockModel } from "app/models/locks/LockModel"
import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"
import { useIsLargeText } from "app/theme/useIsLargeText"

export const StatusSummary = observer(function StatusSummary({
  lock,
}: {
  lock: LockModel
}): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const { battery } = lock.record
  const connection = translate(`status.connection.${lock.connection}`)
  const batteryText =
    battery === null
      ? translate("lockDetail.unknown")
      : translate("status.percent", { percent: battery })
  const lastSeen =
    lock.connection === "connected" ? translate("status.age.now") : formatAge(lock.minutesSinceSeen)
  return (
    <View style={[styles.card, !isLargeText && styles.inline]}>
      <SummaryCell title={translate("lockDetail.summary.connection")} value={connection}>
        <Row gap="xs">
          <ConnectionDot connection={lock.connection} />
          <Text preset="bodyStrong">{connection}</Text>
        </Row>
      </SummaryCell>
      <Divider isVertical={!isLargeText} />
      <SummaryCell title={translate("lockDetail.summary.battery")} value={batteryText}>
        {battery === null ? null : (
          <BatteryLevel percent={battery} isLow={lock.isLowBattery} isProminent />
        )}
      </SummaryCell>
      <Divider isVertical={!isLargeText} />
      <SummaryCell title={translate("lockDetail.summary.lastSeen")} value={lastSeen} />
    </View>
  )
})

interface SummaryCellProps {
  title: string
  value: string
  /** Shown instead of `value`, which remains the accessibility label. */
  children?: ReactNode
}

function SummaryCell({ title, value, children }: SummaryCellProps): ReactElement {
  const styles = useStyles()
  return (
    <View
      accessible
      role="group"
      aria-label={translate("lockDetail.summary.label", { title, value })}
      style={styles.cell}
    >
      <Text preset="caption" color="textSecondary">
        {title}
      </Text>
      {children ?? <Text preset="bodyStrong">{value}</Text>}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  inline: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, alignItems: "center", gap: spacing.xxs, paddingHorizontal: spacing.xs },
}))
