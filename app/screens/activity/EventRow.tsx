import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { IconTile } from "app/components/base/IconTile"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import { sizes, spacing } from "app/theme/spacing"
import { useIsLargeText } from "app/theme/useIsLargeText"
import type { ActivityEvent } from "core/activity/activityEvent"

import { describeEvent } from "./describeEvent"
import { formatLockName } from "./filterLabels"
import { GapNotice } from "./GapNotice"

interface EventRowProps {
  event: ActivityEvent
  isLockShown: boolean
  onOpenLock?: (lockId: string) => void
}

/** Renders nothing for a removed lock, whose events stay in the feed until it reloads. */
export const EventRow = observer(function EventRow({
  event,
  isLockShown,
  onOpenLock,
}: EventRowProps): ReactElement | null {
  const { locks, groups } = useAppStores()
  const { formatTime } = useDateFormats()
  const isLargeText = useIsLargeText()
  const lock = locks.findById(event.lockId)
  if (!lock) {
    return null
  }
  const { icon, tone, title, caption } = describeEvent(event)
  const lockName = isLockShown ? formatLockName(lock, groups) : null
  const time = formatTime(event.at)
  const timeNote = event.isTimeApproximate ? translate("activity.approximate") : null
  const label = [title, time, lockName, caption, timeNote].filter(Boolean).join(", ")

  const content = (
    <Row gap="md" paddingX="lg" paddingY="md" style={styles.row}>
      {!isLargeText && <IconTile icon={icon} tone={tone} shape="circle" size={38} />}
      <Stack isFlexible gap="xxs">
        <Row canWrap gap="none" justify="space-between" style={styles.titleLine}>
          <Text preset="bodyStrong">{title}</Text>
          <Text preset="caption" color="textSecondary" isTabular>
            {timeNote ? translate("activity.approximateTime", { time }) : time}
          </Text>
        </Row>
        {lockName ? <Text preset="label">{lockName}</Text> : null}
        <Text preset="caption" color="textSecondary">
          {timeNote ? `${caption} · ${timeNote}` : caption}
        </Text>
      </Stack>
    </Row>
  )
  return (
    <>
      {onOpenLock ? (
        <Touchable feedback="highlight" aria-label={label} onPress={() => onOpenLock(lock.id)}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label}>
          {content}
        </View>
      )}
      {event.hasGapBefore && <GapNotice />}
    </>
  )
})

const styles = StyleSheet.create({
  row: { minHeight: sizes.tallRow },
  titleLine: { columnGap: spacing.sm },
})
