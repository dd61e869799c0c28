import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"

import { Illustration } from "./Illustration"

export function FirmwareIllustration(): ReactElement {
  return (
    <Illustration>
      <Path
        d="M126 28v16M150 28v16M174 28v16M126 136v16M150 136v16M174 136v16M88 66h16M88 90h16M88 114h16M196 66h16M196 90h16M196 114h16"
        fill="none"
      />
      <Path d="M80 90H56M220 90h24M80 66H70l-10-10M220 114h10l10 10" fill="none" opacity={0.35} />
      <Rect transform="translate(104 44)" width={92} height={92} rx={14} />
      <Circle cx={150} cy={90} r={28} fill="currentColor" fillOpacity={0.15} />
      <Path d="M150 103V78M139 88l11-11 11 11" fill="none" />
    </Illustration>
  )
}
