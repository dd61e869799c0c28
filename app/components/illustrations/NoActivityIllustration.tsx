import type { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"

import { Illustration } from "./Illustration"

export function NoActivityIllustration(): ReactElement {
  return (
    <Illustration>
      <Rect transform="translate(78 32)" width={116} height={116} rx={12} />
      <Path d="M100 66v12M100 102v12M116 58h56M116 90h36M116 122h30" fill="none" opacity={0.35} />
      <Circle cx={100} cy={58} r={4} fill="currentColor" />
      <Circle cx={100} cy={90} r={5} />
      <Circle cx={100} cy={122} r={5} />
      <Circle cx={196} cy={112} r={36} />
      <Path d="M196 92v20l14 9" fill="none" />
      <Path d="M196 140v1M168 112h-1M224 112h1" fill="none" opacity={0.35} />
    </Illustration>
  )
}
