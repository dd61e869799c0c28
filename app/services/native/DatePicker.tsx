import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker"
import { endOfDay } from "date-fns/endOfDay"
import { startOfDay } from "date-fns/startOfDay"
import { type ReactElement, useEffect } from "react"
import { AppState, Platform } from "react-native"

import { Icon } from "app/components/base/Icon"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import type { DatePickerProps } from "app/services/AppServices"
import { radii, sizes, spacing } from "app/theme/spacing"
import { createThemedStyles, useTheme } from "app/theme/theme"

/** Both pickers compare and return full timestamps, while the app deals in local days. */
function getPickerOptions({
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): BaseProps {
  return {
    value,
    minimumDate: minimumDate && startOfDay(minimumDate),
    maximumDate: maximumDate && endOfDay(maximumDate),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) => onChange(startOfDay(date)),
  }
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
      mode="date"
      display="compact"
      accentColor={colors.primary}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.compactPicker}
    />
  )
}

function AndroidDatePicker(props: DatePickerProps): ReactElement {
  const styles = useStyles()
  const dateText = props.value.toLocaleDateString(undefined, {
    year: "numeric",
    month: "short",
    day: "numeric",
  })

  // The dialog is a separate window, which would stay above the app lock.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") {
        void DateTimePickerAndroid.dismiss("date")
      }
    })
    return () => subscription.remove()
  }, [])

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...getPickerOptions(props),
      mode: "date",
      // The library otherwise swallows the error. Rethrown, it reaches the crash reporter.
      onError(error) {
        throw error
      },
    })
  }

  return (
    <Touchable
      aria-label={props.accessibilityLabel}
      aria-valuetext={dateText}
      style={styles.field}
      onPress={openDialog}
    >
      <Icon name="calendar-blank" size={20} color="textSecondary" />
      <Text>{dateText}</Text>
    </Touchable>
  )
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "android" ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  compactPicker: { minHeight: sizes.touchTarget },
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
}))
