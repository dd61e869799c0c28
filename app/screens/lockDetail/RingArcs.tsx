import { type ReactElement, useEffect } from "react"
import { StyleSheet, View } from "react-native"
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"

import { CENTER, RING_RADIUS, RING_WIDTH, VIEW_BOX } from "./ringGeometry"

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS
/** One countdown step, and one turn of the spinner. */
const LINEAR_SECOND = { duration: 1_000, easing: Easing.linear }
const ARC_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RING_RADIUS,
  fill: "none",
  strokeWidth: RING_WIDTH,
  strokeLinecap: "round",
  strokeDasharray: CIRCUMFERENCE,
} as const

interface ProgressArcProps {
  color: string
  /** From 0 to 1, clockwise from the top. */
  progress: number
}

export function ProgressArc({ color, progress }: ProgressArcProps): ReactElement {
  const animatedProgress = useSharedValue(progress)
  useEffect(() => {
    animatedProgress.set(withTiming(progress, LINEAR_SECOND))
  }, [animatedProgress, progress])
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
  }))
  return (
    <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <AnimatedCircle {...ARC_PROPS} stroke={color} animatedProps={animatedProps} />
      </Svg>
    </View>
  )
}

export function SpinningArc({ color }: { color: string }): ReactElement {
  const turns = useSharedValue(0)
  useEffect(() => {
    turns.set(withRepeat(withTiming(1, LINEAR_SECOND), -1))
  }, [turns])
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${turns.get() * 360 - 90}deg` }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Circle {...ARC_PROPS} stroke={color} strokeDashoffset={CIRCUMFERENCE * 0.75} />
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: "-90deg" }] } })
