import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"

import { LockActivityScreen } from "app/screens/activity/LockActivityScreen"
import { AddLockScreen } from "app/screens/addLock/AddLockScreen"
import { PairLockScreen } from "app/screens/addLock/PairLockScreen"
import { RestoreAccessScreen } from "app/screens/addLock/RestoreAccessScreen"
import { AdminScreen } from "app/screens/admin/AdminScreen"
import { ChangePinScreen } from "app/screens/admin/ChangePinScreen"
import { GrantsScreen } from "app/screens/admin/GrantsScreen"
import { FirmwareScreen } from "app/screens/firmware/FirmwareScreen"
import { ImportShareScreen } from "app/screens/importShare/ImportShareScreen"
import { IssuedShareDetailScreen } from "app/screens/issuedShares/IssuedShareDetailScreen"
import { IssuedSharesScreen } from "app/screens/issuedShares/IssuedSharesScreen"
import { LockDetailScreen } from "app/screens/lockDetail/LockDetailScreen"
import { LicensesScreen } from "app/screens/settings/LicensesScreen"
import { ShareLocksScreen } from "app/screens/share/ShareLocksScreen"

import type { RootParams } from "./routes"
import { ScreenFocusProvider } from "./ScreenFocusProvider"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<RootParams>()

/** No screen is a native modal, because iOS draws those above the app lock. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFocusProvider>{children}</ScreenFocusProvider>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddLock" component={AddLockScreen} />
      <Stack.Screen name="PairLock" component={PairLockScreen} />
      <Stack.Screen name="RestoreAccess" component={RestoreAccessScreen} />
      <Stack.Screen
        name="LockDetail"
        component={LockDetailScreen}
        getId={({ params }) => params.lockId}
      />
      <Stack.Screen name="LockActivity" component={LockActivityScreen} />
      <Stack.Screen name="Admin" component={AdminScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="Grants" component={GrantsScreen} />
      <Stack.Screen name="Firmware" component={FirmwareScreen} />
      <Stack.Screen name="ShareLocks" component={ShareLocksScreen} />
      <Stack.Screen name="ImportShare" component={ImportShareScreen} />
      <Stack.Screen name="IssuedShares" component={IssuedSharesScreen} />
      <Stack.Screen name="IssuedShareDetail" component={IssuedShareDetailScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  )
}
