import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { type Tone, toneColors } from "app/theme/colors"
import { radii, spacing } from "app/theme/spacing"
import { useTheme } from "app/theme/theme"

import { Text } from "./Text"

interface BadgeProps {
  label: string
  tone?: Tone
}

export function Badge({ label, tone = "neutral" }: BadgeProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, tint } = toneColors[tone]
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      <Text preset="badge" color={foreground}>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
  },
})
