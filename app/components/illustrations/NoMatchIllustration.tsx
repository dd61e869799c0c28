import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"

import { Illustration } from "./Illustration"

export function NoMatchIllustration(): ReactElement {
  return (
    <Illustration>
      <Rect transform="translate(70 36)" width={132} height={104} rx={12} />
      <Circle cx={90} cy={62} r={4} fill="currentColor" />
      <Circle cx={90} cy={88} r={4} fill="currentColor" />
      <Circle cx={90} cy={114} r={4} fill="currentColor" />
      <Path d="M106 62h72M106 88h40M106 114h32" fill="none" opacity={0.35} />
      <Path d="M213 127l22 22" strokeWidth={9} />
      <Circle cx={190} cy={104} r={32} />
      <Path d="M180 94l20 20M200 94l-20 20" fill="none" />
    </Illustration>
  )
}
