import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Icon } from "app/components/base/Icon"
import type { IconName } from "app/components/base/icons"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { translate } from "app/i18n/translate"
import { sizes, spacing } from "app/theme/spacing"
import { createThemedStyles } from "app/theme/theme"

import type { TabParams } from "./routes"

const TABS: { name: keyof TabParams; icon: IconName; selectedIcon: IconName }[] = [
  { name: "Locks", icon: "lock-key", selectedIcon: "lock-key-fill" },
  {
    name: "Activity",
    icon: "clock-counter-clockwise",
    selectedIcon: "clock-counter-clockwise-fill",
  },
  { name: "Groups", icon: "folder", selectedIcon: "folder-fill" },
  { name: "Settings", icon: "gear", selectedIcon: "gear-fill" },
]

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, selectedIcon }) => {
        const isSelected = state.routeNames[state.index] === name
        const color = isSelected ? "primary" : "textSecondary"
        const label = translate(`shell.tabs.${name}`)
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} />
            <Text preset="tab" color={color}>
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
}))
