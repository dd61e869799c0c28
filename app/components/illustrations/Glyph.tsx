import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { ICON_PATHS, type IconName } from "app/components/base/icons"

interface GlyphProps {
  name: IconName
  centerX: number
  centerY: number
  size: number
}

/** An icon inside an `Illustration`. */
export function Glyph({ name, centerX, centerY, size }: GlyphProps): ReactElement {
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / 256})`
  return <Path d={ICON_PATHS[name]} transform={transform} fill="currentColor" stroke="none" />
}
