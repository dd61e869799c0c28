import type { ReactElement } from "react"
import { TextInput } from "react-native"

import type { DatePickerProps } from "app/services/AppServices"

/** A test picks a local day by changing the text to one such as "2027-01-08". */
export function TestDatePicker({
  accessibilityLabel,
  value,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={value.toDateString()}
      onChangeText={(text) => onChange(new Date(`${text}T12:00:00`))}
    />
  )
}
