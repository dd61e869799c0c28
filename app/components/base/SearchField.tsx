import { type ReactElement, useContext } from "react"
import { View } from "react-native"

import { translate } from "app/i18n/translate"
import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Input } from "./Input"
import { InSheetContext } from "./sheetContexts"

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles()
  const isInSheet = useContext(InSheetContext)
  return (
    <View style={[styles.field, isInSheet && styles.recessed]}>
      <Icon name="magnifying-glass" size={20} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== "" && (
        <IconButton
          icon="x-circle-fill"
          size={20}
          color="textSecondary"
          label={translate("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  recessed: { backgroundColor: colors.background },
}))
