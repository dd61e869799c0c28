import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

import type { AccessLevel } from "core/transport/lockTypes"

export type TabParams = Record<"Locks" | "Activity" | "Groups" | "Settings", undefined>

/** Parameters are identifiers only: never a PIN, a credential or a share. */
interface ParamsByRoute {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  AddLock: undefined
  PairLock: { serial: string }
  RestoreAccess: { lockId: string }
  LockDetail: { lockId: string }
  LockActivity: { lockId: string }
  Admin: { lockId: string }
  ChangePin: { lockId: string; level: AccessLevel }
  Grants: { lockId: string }
  Firmware: { lockId: string }
  ShareLocks: { lockIds: string[]; groupId: string | null }
  ImportShare: undefined
  IssuedShares: undefined
  IssuedShareDetail: { issuedShareId: string }
  Licenses: undefined
}

/** React Navigation needs an index signature, which a mapped type has and an interface lacks. */
export type RootParams = Pick<ParamsByRoute, keyof ParamsByRoute>

export type RootScreenProps<Route extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Route
>

export function useRootNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation<NativeStackNavigationProp<RootParams>>()
}
