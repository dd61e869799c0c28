import type { ReactElement } from "react"
import Svg, { Rect } from "react-native-svg"

import type { SignalStrength } from "app/models/connections/ScanStore"
import { useTheme } from "app/theme/theme"

const BAR_HEIGHTS = [6, 11, 16]
const FILLED_BAR_COUNTS: Record<SignalStrength, number> = { weak: 1, good: 2, strong: 3 }

export function SignalBars({ signal }: { signal: SignalStrength }): ReactElement {
  const { colors } = useTheme()
  return (
    <Svg width={18} height={16} viewBox="0 0 18 16">
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          transform={`translate(${index * 7} ${16 - height})`}
          width={4}
          height={height}
          rx={1.5}
          fill={index < FILLED_BAR_COUNTS[signal] ? colors.primary : colors.fieldBorder}
        />
      ))}
    </Svg>
  )
}
