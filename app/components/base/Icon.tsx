import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"

import type { ColorName } from "app/theme/colors"
import { useTheme } from "app/theme/theme"

import { ICON_PATHS, type IconName } from "./icons"

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 24, color = "text" }: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 256 256">
        <Path d={ICON_PATHS[name]} fill={colors[color]} />
      </Svg>
    </View>
  )
}
