import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"

import { Glyph } from "./Glyph"
import { Illustration } from "./Illustration"

export function VanIllustration(): ReactElement {
  return (
    <Illustration>
      <Path d="M18 78h14M12 94h20M22 110h10" fill="none" opacity={0.35} />
      <Path d="M54 44h130a20 20 0 0 1 16 8l28 38 20 6a14 14 0 0 1 10 13v19a10 10 0 0 1-10 10H54a10 10 0 0 1-10-10V54a10 10 0 0 1 10-10Z" />
      <Path d="M166 45v92M178 100h10M257 112h-10" fill="none" />
      <Path d="M179 58h6a9 9 0 0 1 7 4l20 26h-33Z" fill="currentColor" fillOpacity={0.15} />
      <Glyph name="locked" centerX={104} centerY={85} size={54} />
      <Circle cx={88} cy={138} r={17} />
      <Circle cx={88} cy={138} r={4} fill="currentColor" />
      <Circle cx={214} cy={138} r={17} />
      <Circle cx={214} cy={138} r={4} fill="currentColor" />
    </Illustration>
  )
}
