import { HapticFeedbackTypes, trigger } from "react-native-haptic-feedback"

import type { HapticEffect, Haptics } from "app/services/AppServices"

const FEEDBACK_TYPE_BY_EFFECT: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
}

export const haptics: Haptics = {
  trigger: (effect) => trigger(FEEDBACK_TYPE_BY_EFFECT[effect]),
}
