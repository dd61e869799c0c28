import type { ReactElement } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"

import { sizes } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

interface TouchableProps extends Omit<PressableProps, "style"> {
  feedback?: "fade" | "highlight"
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, the minimum touch target and pressed feedback. */
export function Touchable({ feedback = "fade", style, ...props }: TouchableProps): ReactElement {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback]]}
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  fade: { opacity: 0.65 },
  highlight: { backgroundColor: colors.neutralTint },
}))
