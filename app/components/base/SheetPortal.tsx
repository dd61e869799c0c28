import { Portal } from "@gorhom/portal"
import { type ReactElement, type ReactNode, useContext, useEffect, useId, useState } from "react"
import { Keyboard } from "react-native"

import { timing } from "app/theme/timing"

import { ScreenFocusContext } from "./ScreenFocusContext"
import { SHEET_HOST_NAME } from "./sheetContexts"
import { SheetSurface, type SheetSurfaceProps } from "./SheetSurface"

/**
 * Mounts a sheet in the host of `UiProvider` from opening until it has closed and absorbed a double tap.
 * `isOpen` is the only source of truth, which the imperative `BottomSheetModal` cannot offer.
 */
export function SheetPortal({
  isOpen: isRequested,
  children,
  ...props
}: SheetSurfaceProps): ReactElement | null {
  const id = useId()
  // The host is above the navigator, so the sheet would hide a screen that an incoming link opens.
  const isOpen = useContext(ScreenFocusContext) && isRequested
  // Callers often clear their data on close, so a closing sheet keeps its last content.
  const [content, setContent] = useState<ReactNode>(null)
  const [wasOpen, setWasOpen] = useState(false)
  const [openCount, setOpenCount] = useState(0)
  if (isOpen && content !== children) setContent(children)
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen)
    if (isOpen) setOpenCount(openCount + 1)
  }

  // A keyboard left open by the screen would hide the sheet.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  const isClosing = !isOpen && content !== null
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(() => setContent(null), timing.doubleTapMs)
    return () => clearTimeout(timer)
  }, [isClosing])

  if (content === null) return null
  return (
    <Portal key={openCount} hostName={SHEET_HOST_NAME}>
      <SheetSurface key={`${id}-${openCount}`} isOpen={isOpen} {...props}>
        {content}
      </SheetSurface>
    </Portal>
  )
}
