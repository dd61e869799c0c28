import type { ReactElement } from "react"
import { Path } from "react-native-svg"

import { Glyph } from "./Glyph"
import { Illustration } from "./Illustration"

export function GroupsIllustration(): ReactElement {
  return (
    <Illustration>
      <Path d="M104 40a10 10 0 0 1 10-10h28l12 12h62a10 10 0 0 1 10 10v66a10 10 0 0 1-10 10H114a10 10 0 0 1-10-10Z" />
      <Path d="M74 64a10 10 0 0 1 10-10h30l14 14h68a10 10 0 0 1 10 10v62a10 10 0 0 1-10 10H84a10 10 0 0 1-10-10Z" />
      <Glyph name="locked" centerX={119} centerY={107} size={40} />
      <Glyph name="locked" centerX={161} centerY={107} size={40} />
    </Illustration>
  )
}
