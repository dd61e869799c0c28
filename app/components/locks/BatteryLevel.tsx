import type { ReactElement } from "react"
import Svg, { Path } from "react-native-svg"

import { Row } from "app/components/base/Row"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useTheme } from "app/theme/theme"

const OUTLINE_PATH =
  "M3 .6h9.6A2.4 2.4 0 0 1 15 3v5a2.4 2.4 0 0 1-2.4 2.4H3A2.4 2.4 0 0 1 .6 8V3A2.4 2.4 0 0 1 3 .6ZM17 4v3"
const FULL_WIDTH = 11
const MIN_WIDTH = 1.5

interface BatteryLevelProps {
  percent: number
  isLow: boolean
  isProminent?: boolean
}

export function BatteryLevel({ percent, isLow, isProminent }: BatteryLevelProps): ReactElement {
  const normalColorName = isProminent ? "text" : "textSecondary"
  const colorName = isLow ? "error" : normalColorName
  const color = useTheme().colors[colorName]
  const width = Math.max(MIN_WIDTH, (FULL_WIDTH * percent) / 100)
  return (
    <Row gap="xs" align="center">
      <Svg width={18} height={11} viewBox="0 0 18 11">
        <Path d={OUTLINE_PATH} stroke={color} strokeWidth={1.2} strokeLinecap="round" fill="none" />
        <Path d={`M2.3 2.3h${width}v6.4H2.3Z`} fill={color} />
      </Svg>
      <Text preset={isProminent ? "bodyStrong" : "caption"} color={colorName} isTabular>
        {translate("status.percent", { percent })}
      </Text>
    </Row>
  )
}
