import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { translate } from "app/i18n/translate"
import type { ColorName } from "app/theme/colors"
import { useTheme } from "app/theme/theme"

interface SpinnerProps {
  label?: string
  size?: "small" | "large"
  color?: ColorName
}

export function Spinner({
  label = translate("common.loading"),
  size = "small",
  color = "primary",
}: SpinnerProps): ReactElement {
  const { colors } = useTheme()
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={colors[color]}
    />
  )
}
