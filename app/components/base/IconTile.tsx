import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { type Tone, toneColors } from "app/theme/colors"
import { useTheme } from "app/theme/theme"

import { Icon } from "./Icon"
import type { IconName } from "./icons"

interface IconTileProps {
  icon: IconName
  tone?: Tone
  shape?: "square" | "circle"
  size?: number
}

export function IconTile({
  icon,
  tone = "neutral",
  shape = "square",
  size = 42,
}: IconTileProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, tint } = toneColors[tone]
  const borderRadius = shape === "circle" ? size / 2 : size / 4
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } })
