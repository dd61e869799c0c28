import { Linking, Platform } from "react-native"
import {
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as NativeStatus,
  requestMultiple,
} from "react-native-permissions"

import type { BluetoothPermission, PermissionStatus } from "app/services/AppServices"

/** Android needs both: a scan result reads the device name, which requires BLUETOOTH_CONNECT. */
function getPermissions(): Permission[] {
  return Platform.OS === "android"
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.IOS.BLUETOOTH]
}

function combineStatuses(statusByPermission: Record<string, NativeStatus>): PermissionStatus {
  const missingStatuses = Object.values(statusByPermission).filter((status) => status !== "granted")
  if (missingStatuses.length === 0) {
    return "granted"
  }
  return missingStatuses.every((status) => status === "denied") ? "requestable" : "blocked"
}

async function checkPermissions(): Promise<PermissionStatus> {
  return combineStatuses(await checkMultiple(getPermissions()))
}

export const bluetoothPermission: BluetoothPermission = {
  check: checkPermissions,

  async request() {
    const statusByPermission = await requestMultiple(getPermissions())
    // On iOS, a request reports `unavailable` when Bluetooth is off, even if it was granted.
    return Platform.OS === "ios" ? checkPermissions() : combineStatuses(statusByPermission)
  },

  openAppSettings: () => openSettings(),

  openBluetoothSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.BLUETOOTH_SETTINGS")
      : openSettings(),
}
