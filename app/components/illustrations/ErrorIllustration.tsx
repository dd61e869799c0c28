import type { ReactElement } from "react"
import { Circle, Path } from "react-native-svg"

import { Illustration } from "./Illustration"

export function ErrorIllustration(): ReactElement {
  return (
    <Illustration tone="error">
      <Path d="M139 38a13 13 0 0 1 22 0l51 86a13 13 0 0 1-11 20H99a13 13 0 0 1-11-20Z" />
      <Path d="M150 72v30" strokeWidth={8} />
      <Circle cx={150} cy={121} r={3.5} fill="currentColor" />
      <Path d="M92 56l-10-9M78 78l-13-3M208 56l10-9M222 78l13-3" fill="none" opacity={0.35} />
    </Illustration>
  )
}
