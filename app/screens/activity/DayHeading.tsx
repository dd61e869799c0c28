import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { parseISO } from "date-fns/parseISO"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { spacing } from "app/theme/spacing"

const RELATIVE_DAY_KEYS = ["activity.today", "activity.yesterday"] as const

interface DayHeadingProps {
  /** `yyyy-MM-dd`. */
  day: string
  todayAt: number
}

export function DayHeading({ day, todayAt }: DayHeadingProps): ReactElement {
  const { formatLongDate } = useDateFormats()
  const dayAt = parseISO(day).getTime()
  const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(todayAt, dayAt)]
  return (
    <Text role="heading" preset="captionStrong" color="textSecondary" style={styles.heading}>
      {relativeDayKey ? translate(relativeDayKey) : formatLongDate(dayAt)}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
})
