import mapKeys from "lodash/mapKeys"
import { type ReactElement, useState } from "react"
import { useWindowDimensions } from "react-native"

import { useTheme } from "app/theme/theme"
import { Panel } from "dev/preview/panel/Panel"
import { PhoneFrame } from "dev/preview/phone/PhoneFrame"

import type { Preview } from "./Preview"

/** The style sheets' media queries use the same width. */
const MIN_WIDE_WIDTH = 820

export function PreviewPage({ preview }: { preview: Preview }): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH
  const [isPanelOpen, setIsPanelOpen] = useState(false)
  const colorVariables = mapKeys(useTheme().colors, (_, name) => `--${name}`)
  return (
    <div className="page" style={colorVariables}>
      <PhoneFrame preview={preview} />
      {(isWide || isPanelOpen) && <Panel preview={preview} />}
      {!isWide && (
        <button
          className="panel-toggle"
          aria-label="Simulator panel"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        >
          {isPanelOpen ? "›" : "‹"}
        </button>
      )}
    </div>
  )
}
