import { type ReactElement, useEffect } from "react"
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"

import { RING_SIZE, VIEW_BOX } from "./ringGeometry"

const AnimatedPath = Animated.createAnimatedComponent(Path)

const DURATION_MS = 550
const BODY_PATH =
  "M86 97h36a11 11 0 0 1 11 11v24a11 11 0 0 1-11 11H86a11 11 0 0 1-11-11v-24a11 11 0 0 1 11-11ZM104 113.5a6.5 6.5 0 0 0 0 13a6.5 6.5 0 0 0 0-13Z"
const HINGE_X = 119
const HINGE_Y = 100
const SHACKLE_WIDTH = 30
/** The part of the animation in which the shackle lifts. It swings during the rest. */
const LIFT_END = 0.3
/** Keeps the open padlock, which is wider, centred in the ring. */
const OPEN_OFFSET_X = -11

function getShacklePath(openness: number): string {
  "worklet"
  const lift = interpolate(openness, [0, LIFT_END], [0, 1], "clamp")
  const angle = interpolate(openness, [LIFT_END, 1], [0, Math.PI], "clamp")
  const tipX = HINGE_X - SHACKLE_WIDTH * Math.cos(angle)
  const tipY = HINGE_Y - 12 * lift
  const shoulderY = 83 - 4 * lift
  const controlY = shoulderY - 21
  return `M${HINGE_X} ${HINGE_Y}V${shoulderY}C${HINGE_X} ${controlY} ${tipX} ${controlY} ${tipX} ${shoulderY}V${tipY}`
}

interface PadlockProps {
  /** The size of the surrounding ring. */
  size: number
  color: string
  isOpen: boolean
}

/** Reanimated skips the animation if the system asks for reduced motion. */
export function Padlock({ size, color, isOpen }: PadlockProps): ReactElement {
  const openness = useSharedValue(Number(isOpen))
  useEffect(() => {
    openness.set(withTiming(Number(isOpen), { duration: DURATION_MS }))
  }, [openness, isOpen])
  const shackleProps = useAnimatedProps(() => ({ d: getShacklePath(openness.get()) }))
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: (openness.get() * OPEN_OFFSET_X * size) / RING_SIZE }],
  }))
  return (
    <Animated.View style={offset}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <AnimatedPath
          animatedProps={shackleProps}
          stroke={color}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path d={BODY_PATH} fill={color} fillRule="evenodd" />
      </Svg>
    </Animated.View>
  )
}
