import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { Chip } from "app/components/base/Chip"
import { Row } from "app/components/base/Row"
import { useIsLargeText } from "app/theme/useIsLargeText"

interface RadioChipsProps<Value> {
  accessibilityLabel: string
  options: readonly Value[]
  value: Value | null
  formatOption: (option: Value) => string
  onChange: (option: Value) => void
}

/** One choice among a few short options, in equal columns so that choosing moves none of them. */
export function RadioChips<Value>({
  accessibilityLabel,
  options,
  value,
  formatOption,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  const isLargeText = useIsLargeText()
  const hasThreeColumns = options.length % 3 === 0 && !isLargeText
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} canWrap style={styles.chips}>
      {options.map((option) => (
        <View key={String(option)} style={hasThreeColumns ? styles.third : styles.half}>
          <Chip
            role="radio"
            isStretched
            label={formatOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        </View>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  // Each chip's touch target already separates the lines.
  chips: { rowGap: 0 },
  half: { flexGrow: 1, flexBasis: "40%" },
  third: { flexGrow: 1, flexBasis: "30%" },
})
