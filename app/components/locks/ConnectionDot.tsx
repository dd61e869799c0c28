import type { ReactElement } from "react"
import Svg, { Circle, Path } from "react-native-svg"

import { useTheme } from "app/theme/theme"
import type { ConnectionState } from "core/locks/lock"

/** Full if connected, half full while connecting, empty if disconnected, crossed if out of range. */
export function ConnectionDot({ connection }: { connection: ConnectionState }): ReactElement {
  const { colors } = useTheme()
  const isActive = connection === "connected" || connection === "connecting"
  const color = isActive ? colors.primary : colors.textSecondary
  return (
    <Svg width={10} height={10} viewBox="0 0 10 10">
      <Circle
        cx={5}
        cy={5}
        r={3.6}
        stroke={color}
        strokeWidth={1.4}
        fill={connection === "connected" ? color : "none"}
      />
      {connection === "connecting" && <Path d="M5 1.4a3.6 3.6 0 0 1 0 7.2Z" fill={color} />}
      {connection === "out_of_range" && (
        <Path d="M2.4 7.6 7.6 2.4" stroke={color} strokeWidth={1.4} />
      )}
    </Svg>
  )
}
