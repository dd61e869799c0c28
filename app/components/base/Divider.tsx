import type { ReactElement } from "react"
import { View } from "react-native"

import { createThemedStyles } from "app/theme/theme"

export function Divider({ isVertical }: { isVertical?: boolean }): ReactElement {
  const styles = useStyles()
  return <View style={isVertical ? styles.vertical : styles.horizontal} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  horizontal: { height: 1, backgroundColor: colors.border },
  vertical: { width: 1, alignSelf: "stretch", backgroundColor: colors.border },
}))
