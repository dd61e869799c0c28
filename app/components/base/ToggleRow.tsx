import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"

import { radii } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"
import { timing } from "app/theme/timing"

import { getRowLabel, RowContent, type RowContentProps } from "./RowContent"
import { Touchable } from "./Touchable"

const THUMB_OFFSET = 20

interface ToggleRowProps extends RowContentProps {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

/** The whole row is the switch, since the platform's own is smaller than the touch target. */
export function ToggleRow({ isOn, onChange, ...content }: ToggleRowProps): ReactElement {
  const styles = useStyles()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: timing.quickMs }) }],
  }))
  return (
    <Touchable
      feedback="highlight"
      role="switch"
      aria-label={getRowLabel(content)}
      aria-checked={isOn}
      disabled={content.isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </RowContent>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.card },
}))
