import type { ReactElement } from "react"

/** Marks the safe-area insets of the phone frame. */
export function SystemBars({ phoneName }: { phoneName: string }): ReactElement {
  return (
    <div className="system-bars" aria-hidden data-phone-name={phoneName}>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  )
}
