import clamp from "lodash/clamp"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet, useWindowDimensions, View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Icon } from "app/components/base/Icon"
import { getLockTone } from "app/components/locks/LockTile"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { type ColorName, type Tone, toneColors } from "app/theme/colors"
import { useTheme } from "app/theme/theme"

import { Padlock } from "./Padlock"
import { ProgressArc, SpinningArc } from "./RingArcs"
import { CENTER, DISC_RADIUS, RING_RADIUS, RING_SIZE, RING_WIDTH, VIEW_BOX } from "./ringGeometry"

/** The ring shrinks on a short screen, so that the buttons show without scrolling. */
const WINDOW_HEIGHT_RATIO = 0.25
const MIN_SIZE = 136

const ARC_COLORS: Record<Tone, ColorName> = {
  neutral: "controlBorder",
  primary: "primary",
  unlocked: "unlockedRing",
  error: "error",
}

/** Decorative: `StateHeading` says the same in words. */
export const StateRing = observer(function StateRing({ lock }: { lock: LockModel }): ReactElement {
  const { commands } = useAppStores()
  const { colors } = useTheme()
  const size = clamp(useWindowDimensions().height * WINDOW_HEIGHT_RATIO, MIN_SIZE, RING_SIZE)
  const { state, delaySeconds } = lock.record
  const tone = getLockTone(lock)
  const { foreground, tint } = toneColors[tone]
  const arcColor = colors[ARC_COLORS[tone]]
  const isBusy =
    commands.getPendingCommand(lock) !== undefined ||
    lock.connection === "connecting" ||
    lock.relockInSeconds === 0
  const progress = lock.relockInSeconds === null ? 1 : lock.relockInSeconds / delaySeconds

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={DISC_RADIUS} fill={colors[tint]} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RING_RADIUS}
          stroke={colors[tint]}
          strokeWidth={RING_WIDTH}
          fill="none"
        />
      </Svg>
      {isBusy && <SpinningArc color={arcColor} />}
      {!isBusy && lock.connection === "connected" && (
        <ProgressArc color={arcColor} progress={Math.min(1, progress)} />
      )}
      {lock.accessProblem || state === "unknown" ? (
        <Icon name={lock.accessProblem ? "key" : "lock-key"} size={size * 0.4} color={foreground} />
      ) : (
        <Padlock size={size} color={colors[foreground]} isOpen={state === "unlocked"} />
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
})
