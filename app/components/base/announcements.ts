import { createContext, useContext, useEffect, useRef } from "react"
import { AccessibilityInfo } from "react-native"

import { ScreenFocusContext } from "./ScreenFocusContext"

/** True for everything below the cover of `UiProvider` while that cover shows. */
export const CoveredContext = createContext(false)

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}

/**
 * Announces `message` once when it appears or changes. Below the cover it waits, and below another
 * screen it is skipped.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const isCovered = useContext(CoveredContext)
  const isScreenFocused = useContext(ScreenFocusContext)
  const handledMessage = useRef<typeof message>(null)
  useEffect(() => {
    if (isCovered || message === handledMessage.current) return
    handledMessage.current = message
    if (message && isScreenFocused) announceMessage(message)
  }, [message, isCovered, isScreenFocused])
}
