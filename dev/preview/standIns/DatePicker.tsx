import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"

import type { DatePickerProps } from "app/services/AppServices"

function formatInputDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd")
}

export function DatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, minimumDate, maximumDate, onChange } = props
  // A typed date passes through incomplete and out-of-range values, which the app must not get.
  const [invalidText, setInvalidText] = useState<string | null>(null)
  return (
    <input
      type="date"
      className="date-picker"
      required
      aria-label={accessibilityLabel}
      value={invalidText ?? formatInputDate(value)}
      min={minimumDate && formatInputDate(minimumDate)}
      max={maximumDate && formatInputDate(maximumDate)}
      onChange={({ target }) => {
        setInvalidText(target.validity.valid ? null : target.value)
        if (target.validity.valid) onChange(parseISO(target.value))
      }}
      onBlur={() => setInvalidText(null)}
    />
  )
}
