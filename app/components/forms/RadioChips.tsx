import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { Chip } from "app/components/base/Chip"
import { Row } from "app/components/base/Row"

interface RadioChipsProps<Value> {
  accessibilityLabel: string
  options: readonly Value[]
  value: Value | null
  formatOption: (option: Value) => string
  onChange: (option: Value) => void
}

/** One choice among a few short options. They wrap, so that all stay visible. */
export function RadioChips<Value>({
  accessibilityLabel,
  options,
  value,
  formatOption,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} canWrap style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={formatOption(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  )
}

// Each chip's touch target already separates the lines.
const styles = StyleSheet.create({ chips: { rowGap: 0 } })
