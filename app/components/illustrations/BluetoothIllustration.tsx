import type { ReactElement } from "react"
import { Path, Rect } from "react-native-svg"

import { Glyph } from "./Glyph"
import { Illustration } from "./Illustration"

export function BluetoothIllustration(): ReactElement {
  return (
    <Illustration>
      <Rect transform="translate(114 26)" width={72} height={128} rx={14} />
      <Path
        d="M140 37h20M140 143h20M78 56a56 56 0 0 0 0 68M222 56a56 56 0 0 1 0 68"
        fill="none"
        opacity={0.35}
      />
      <Path d="M96 70a34 34 0 0 0 0 40M204 70a34 34 0 0 1 0 40" fill="none" />
      <Glyph name="bluetooth-bold" centerX={151} centerY={90} size={50} />
    </Illustration>
  )
}
