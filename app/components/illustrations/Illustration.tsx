import type { ReactElement, ReactNode } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import Svg, { Ellipse, G } from "react-native-svg"

import { toneColors } from "app/theme/colors"
import { useTheme } from "app/theme/theme"

const MAX_WIDTH = 290
/** The canvas shrinks on a short screen, so that the buttons below it show without scrolling. */
const WINDOW_HEIGHT_RATIO = 0.35

interface IllustrationProps {
  tone?: "primary" | "error"
  children: ReactNode
}

/** A 300 by 180 canvas. Shapes inherit an outline and a card fill; `currentColor` is the accent. */
export function Illustration({ tone = "primary", children }: IllustrationProps): ReactElement {
  const { colors } = useTheme()
  const accent = colors[toneColors[tone].foreground]
  const maxWidth = Math.min(MAX_WIDTH, useWindowDimensions().height * WINDOW_HEIGHT_RATIO)
  return (
    <View aria-hidden style={[styles.canvas, { maxWidth }]}>
      <Svg width="100%" height="100%" viewBox="0 0 300 180" color={accent}>
        <Ellipse cx={150} cy={90} rx={146} ry={88} fill={colors[toneColors[tone].tint]} />
        <G
          fill={colors.card}
          stroke={accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  canvas: { width: "100%", aspectRatio: 300 / 180, alignSelf: "center" },
})
