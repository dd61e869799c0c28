import type { ReactElement } from "react"
import { View } from "react-native"

import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Icon } from "./Icon"

interface SelectionMarkProps {
  role: "radio" | "checkbox"
  isSelected: boolean
}

/** Decorative: the surrounding control carries the role and the checked state. */
export function SelectionMark({ role, isSelected }: SelectionMarkProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.mark, styles[role], isSelected && styles.selected]}>
      {isSelected && <Icon name="check-bold" size={14} color="onFill" />}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  radio: { borderRadius: radii.full },
  checkbox: { borderRadius: 7 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}))
