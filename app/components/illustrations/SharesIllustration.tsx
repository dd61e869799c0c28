import type { ReactElement } from "react"
import { Path, Rect } from "react-native-svg"

import { Glyph } from "./Glyph"
import { Illustration } from "./Illustration"

export function SharesIllustration(): ReactElement {
  return (
    <Illustration>
      <Rect transform="translate(58 40)" width={60} height={104} rx={12} />
      <Rect transform="translate(182 40)" width={60} height={104} rx={12} />
      <Path d="M80 50h16M204 50h16M80 134h16M204 134h16" fill="none" opacity={0.35} />
      <Glyph name="locked" centerX={88} centerY={90} size={38} />
      <Glyph name="key-fill" centerX={212} centerY={91} size={34} />
      <Path d="M130 92h36" strokeDasharray="1 8" />
      <Path d="M163 84l8 8-8 8" fill="none" />
    </Illustration>
  )
}
