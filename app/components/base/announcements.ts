import { createContext, useContext, useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/** True for everything below the cover of `UiProvider` while that cover shows. */
export const CoveredContext = createContext(false)

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message)
}

/** Announces `message` when it appears or changes, but never from below the cover. */
export function useAnnouncement(message: string | null | undefined): void {
  const isCovered = useContext(CoveredContext)
  useEffect(() => {
    if (message && !isCovered) announceMessage(message)
  }, [message, isCovered])
}
