import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "app/components/base/Icon"
import type { IconName } from "app/components/base/icons"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { translate } from "app/i18n/translate"
import { type Tone, toneColors } from "app/theme/colors"
import { spacing } from "app/theme/spacing"
import { useTheme } from "app/theme/theme"
import { maxFontScales } from "app/theme/typography"

const ACTION_WIDTH = 80

interface SwipeActionsProps {
  lockId: string
  isEnabled: boolean
  onMove: () => void
  onOpenActivity: () => void
  /** The row must ignore presses while `isSwiped`, so that a swipe never ends as a tap. */
  children: (isSwiped: boolean) => ReactNode
}

/** Reveals Move and Activity behind a row. The swipe itself triggers no action. */
export function SwipeActions({
  lockId,
  isEnabled,
  onMove,
  onOpenActivity,
  children,
}: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [swipedLockId, setSwipedLockId] = useState<string | null>(null)
  // The list recycles this component for other locks, which must not appear swiped.
  if (swipedLockId !== null && (swipedLockId !== lockId || !isEnabled)) setSwipedLockId(null)
  const isSwiped = swipedLockId !== null

  useLayoutEffect(() => {
    const swipeable = swipeableRef.current
    return isSwiped ? () => swipeable?.reset() : undefined
  }, [isSwiped])

  function closeAndRun(action: () => void): void {
    swipeableRef.current?.close()
    action()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedLockId(lockId)}
      onSwipeableClose={() => setSwipedLockId(null)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isSwiped && (
            <>
              <SwipeButton
                icon="folder"
                tone="neutral"
                label={translate("locks.row.move")}
                onPress={() => closeAndRun(onMove)}
              />
              <SwipeButton
                icon="clock-counter-clockwise"
                tone="primary"
                label={translate("locks.row.activity")}
                onPress={() => closeAndRun(onOpenActivity)}
              />
            </>
          )}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  )
}

interface SwipeButtonProps {
  icon: IconName
  tone: Tone
  label: string
  onPress: () => void
}

function SwipeButton({ icon, tone, label, onPress }: SwipeButtonProps): ReactElement {
  const { colors } = useTheme()
  const { foreground, tint } = toneColors[tone]
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
      <Text preset="captionStrong" color={foreground} maxFontSizeMultiplier={maxFontScales.bar}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", width: 2 * ACTION_WIDTH },
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xxs },
})
