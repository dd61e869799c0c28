import type { ReactElement } from "react"
import { View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig } from "react-native-toast-message"

import { radii, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"
import { timing } from "app/theme/timing"

import { useAnnouncement } from "./announcements"
import { Icon } from "./Icon"
import { Text } from "./Text"

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <SuccessToast message={text1} />,
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  const duration = useReducedMotion() ? 0 : timing.standardMs
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.sm}
      visibilityTime={timing.toastMs}
      swipeable={false}
      animationConfig={{ type: "timing", duration }}
    />
  )
}

function SuccessToast({ message }: { message?: string }): ReactElement {
  const styles = useStyles()
  useAnnouncement(message)
  return (
    <View role="status" style={styles.toast}>
      <Icon name="check-circle-fill" size={20} color="onFill" />
      <Text preset="label" color="onFill">
        {message}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
}))
