import { type RefObject, useContext, useEffect, useEffectEvent, useRef } from "react"
import type { View } from "react-native"

import { ScrollIntoViewContext } from "./ScrollIntoViewContext"

/** Returns the ref for a field, which scrolls into view while focused and when `error` appears. */
export function useVisibleField(
  isFocused: boolean,
  error: string | null | undefined,
): RefObject<View | null> {
  const fieldRef = useRef<View>(null)
  const scrollContainer = useContext(ScrollIntoViewContext)
  const revealField = useEffectEvent(() => {
    if (fieldRef.current) scrollContainer?.scrollIntoView(fieldRef.current)
  })

  useEffect(() => {
    if (error) revealField()
  }, [error])

  useEffect(() => {
    if (isFocused) revealField()
  }, [isFocused, scrollContainer?.visibleHeight])

  return fieldRef
}
