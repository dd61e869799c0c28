import { create } from "qrcode"
import { type ReactElement, useMemo } from "react"
import Svg, { Path, Rect } from "react-native-svg"

import { lightColors } from "app/theme/colors"
import { QR_ERROR_CORRECTION_LEVEL } from "core/sharing/shareQrCode"

const QUIET_ZONE_MODULE_COUNT = 4

/** Returns one unit square for each dark module, and the side length including the quiet zone. */
function createOutline(text: string): { path: string; moduleCount: number } {
  const { modules } = create(text, { errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL })
  const squares = Array.from(modules.data, (isDark, index) => {
    const x = QUIET_ZONE_MODULE_COUNT + (index % modules.size)
    const y = QUIET_ZONE_MODULE_COUNT + Math.floor(index / modules.size)
    return isDark ? `M${x} ${y}h1v1h-1z` : ""
  })
  return { path: squares.join(""), moduleCount: modules.size + 2 * QUIET_ZONE_MODULE_COUNT }
}

/** Dark on white in both themes, because many cameras cannot read an inverted code. */
export function QrCode({ text, size }: { text: string; size: number }): ReactElement {
  const { path, moduleCount } = useMemo(() => createOutline(text), [text])
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} fill={lightColors.card} />
      <Path d={path} fill={lightColors.text} />
    </Svg>
  )
}
