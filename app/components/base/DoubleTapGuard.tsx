import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"

import { timing } from "app/theme/timing"

/** Absorbs touches just after it mounts, so that a double tap cannot press a control that appears. */
export function DoubleTapGuard({ style, ...props }: ViewProps): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarding(false), timing.doubleTapMs)
    return () => clearTimeout(timer)
  }, [])
  return <View collapsable={false} {...props} style={[isGuarding && styles.guarding, style]} />
}

const styles = StyleSheet.create({ guarding: { pointerEvents: "box-only" } })
