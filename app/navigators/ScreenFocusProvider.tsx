import { useIsFocused } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"

import { ScreenFocusContext } from "app/components/base/ScreenFocusContext"

/** Passes the focus to the base components, which also render outside any navigator. */
export function ScreenFocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
}
