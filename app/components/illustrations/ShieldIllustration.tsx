import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { Glyph } from "./Glyph"
import { Illustration } from "./Illustration"

export function ShieldIllustration(): ReactElement {
  return (
    <Illustration>
      <Path d="M150 24c16 12 34 17 54 18v44c0 36-24 59-54 72-30-13-54-36-54-72V42c20-1 38-6 54-18Z" />
      <Glyph name="locked" centerX={150} centerY={86} size={58} />
      <Path
        d="M62 70v14M55 77h14M236 102v14M229 109h14M230 58v1M72 118v1"
        fill="none"
        opacity={0.35}
      />
    </Illustration>
  )
}
