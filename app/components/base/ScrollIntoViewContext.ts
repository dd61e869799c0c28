import { createContext } from "react"
import type { View } from "react-native"

interface ScrollContainer {
  /** Shrinks when the keyboard opens. */
  visibleHeight: number
  scrollIntoView: (view: View) => void
}

/** Null outside the content of a scrolling `Screen`, for example in a sheet. */
export const ScrollIntoViewContext = createContext<ScrollContainer | null>(null)
