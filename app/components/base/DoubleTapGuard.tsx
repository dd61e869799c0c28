import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View } from "react-native"

import { timing } from "app/theme/timing"

/**
 * Covers its parent for `timing.doubleTapMs` after mounting, so that the second tap of a double tap
 * cannot press a control that the first revealed. Render it last. Change its `key` to restart it.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isGuarding, setIsGuarding] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), timing.doubleTapMs)
    return () => clearTimeout(timer)
  }, [])
  // A collapsed view would have no native counterpart to receive the touch.
  return isGuarding ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null
}
