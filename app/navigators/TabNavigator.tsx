import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"

import { ActivityScreen } from "app/screens/activity/ActivityScreen"
import { GroupsScreen } from "app/screens/groups/GroupsScreen"
import { LocksScreen } from "app/screens/locks/LocksScreen"
import { SettingsScreen } from "app/screens/settings/SettingsScreen"

import type { TabParams } from "./routes"
import { ScreenFocusProvider } from "./ScreenFocusProvider"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Locks" component={LocksScreen} />
      <Tab.Screen name="Activity" component={ActivityScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
