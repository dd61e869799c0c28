import type { ReactElement } from "react"
import { View } from "react-native"

import type { ColorName } from "app/theme/colors"
import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"
import { Touchable } from "./Touchable"

interface IconButtonProps {
  icon: IconName
  label: string
  onPress: () => void
  preset?: "plain" | "primary" | "tinted"
  color?: ColorName
  size?: number
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  preset = "plain",
  color = preset === "primary" ? "onFill" : "text",
  size = preset === "tinted" ? 20 : 24,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, preset !== "plain" && styles[preset]]}>
        <Icon name={icon} size={size} color={color} />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: "center", justifyContent: "center" },
  circle: {
    width: 42,
    height: 42,
    borderRadius: radii.full,
    alignItems: "center",
    justifyContent: "center",
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.neutralTint },
  disabled: { opacity: 0.4 },
}))
