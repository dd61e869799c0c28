import { useIsFocused } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { useWindowDimensions, View } from "react-native"
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { Icon } from "app/components/base/Icon"
import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

const MAX_SIZE = 176
const WINDOW_HEIGHT_RATIO = 0.21
const WAVE_TIMING = { duration: 2_000, easing: Easing.out(Easing.quad) }
const CORE_SCALE = 0.42

/** The Bluetooth mark, with a wave that spreads from it. */
export function ScanPulse(): ReactElement {
  const styles = useStyles()
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_RATIO)
  const isFocused = useIsFocused()
  const isMotionReduced = useReducedMotion()
  return (
    <View aria-hidden style={[styles.outline, { width: size, height: size }]}>
      <View style={[styles.circle, styles.halo]} />
      {isFocused && !isMotionReduced && <Wave />}
      <View style={[styles.circle, styles.core]} />
      <Icon name="bluetooth-bold" size={size * 0.2} color="onFill" />
    </View>
  )
}

function Wave(): ReactElement {
  const styles = useStyles()
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, WAVE_TIMING), -1))
  }, [progress])
  const spread = useAnimatedStyle(() => ({
    opacity: 0.4 * (1 - progress.get()),
    transform: [{ scale: CORE_SCALE + (1 - CORE_SCALE) * progress.get() }],
  }))
  return <Animated.View style={[styles.circle, styles.wave, spread]} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.primaryTint,
  },
  circle: { position: "absolute", inset: 0, borderRadius: radii.full },
  halo: { backgroundColor: colors.primaryTint, transform: [{ scale: 0.74 }] },
  wave: { backgroundColor: colors.primary },
  core: { backgroundColor: colors.primary, transform: [{ scale: CORE_SCALE }] },
}))
