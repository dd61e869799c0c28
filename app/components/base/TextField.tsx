import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"

import { radii, sizes, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { useAnnouncement } from "./announcements"
import { Icon } from "./Icon"
import { Input, type InputProps } from "./Input"
import { Row } from "./Row"
import { Stack } from "./Stack"
import { Text } from "./Text"
import { useVisibleField } from "./useVisibleField"

export interface TextFieldProps extends InputProps {
  label: string
  hint?: string
  /** Replaces the hint, and is announced when it changes. */
  error?: string | null
  /** A unit or a button at the end of the field. */
  accessory?: ReactNode
  isDisabled?: boolean
}

export function TextField({
  label,
  hint,
  error,
  accessory,
  isDisabled,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const fieldRef = useVisibleField(isFocused, error)
  useAnnouncement(error)
  return (
    <Stack ref={fieldRef} gap="sm">
      <Text preset="captionStrong" color="textSecondary" style={styles.caption}>
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      >
        <Input
          aria-label={label}
          aria-disabled={isDisabled}
          accessibilityHint={error ?? hint}
          readOnly={isDisabled}
          {...props}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {error ? (
        <Row role="alert" gap="xs" paddingX="xs" align="flex-start">
          <Icon name="warning-circle-fill" size={18} color="error" />
          <Text preset="caption" color="error">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text preset="caption" color="textSecondary" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  caption: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  disabled: { backgroundColor: colors.neutralTint },
  input: { minHeight: sizes.control - 3, paddingHorizontal: spacing.lg },
  multiline: {
    minHeight: 120,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
  accessory: { minWidth: sizes.touchTarget, alignItems: "center", paddingHorizontal: spacing.xs },
}))
