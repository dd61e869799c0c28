import clamp from "lodash/clamp"
import type { ReactElement } from "react"
import { View } from "react-native"

import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

interface ProgressBarProps {
  label: string
  /** From 0 to 1. */
  progress: number
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const percent = Math.round(clamp(progress, 0, 1) * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { alignSelf: "stretch", borderRadius: radii.full, backgroundColor: colors.neutralTint },
  fill: { height: 8, borderRadius: radii.full, backgroundColor: colors.primary },
}))
