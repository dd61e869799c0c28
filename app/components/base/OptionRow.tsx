import type { ReactElement } from "react"

import { getRowLabel, RowContent, type RowContentProps } from "./RowContent"
import { SelectionMark } from "./SelectionMark"
import { Touchable } from "./Touchable"

interface OptionRowProps extends RowContentProps {
  role?: "radio" | "checkbox"
  isSelected: boolean
  onPress: () => void
}

export function OptionRow({
  role = "radio",
  isSelected,
  onPress,
  ...content
}: OptionRowProps): ReactElement {
  return (
    <Touchable
      feedback="highlight"
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      disabled={content.isDisabled}
      onPress={onPress}
    >
      <RowContent {...content}>
        <SelectionMark role={role} isSelected={isSelected} />
      </RowContent>
    </Touchable>
  )
}
