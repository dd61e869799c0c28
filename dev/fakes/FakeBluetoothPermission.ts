import type { BluetoothPermission, PermissionStatus } from "app/services/AppServices"

export class FakeBluetoothPermission implements BluetoothPermission {
  status: PermissionStatus = "granted"
  /** The status after the user answers the system dialog, which opens only while `requestable`. */
  dialogResult: PermissionStatus = "granted"
  requestCount = 0
  readonly openedSettingsPages: ("app" | "bluetooth")[] = []

  check(): Promise<PermissionStatus> {
    return Promise.resolve(this.status)
  }

  request(): Promise<PermissionStatus> {
    this.requestCount += 1
    if (this.status === "requestable") {
      this.status = this.dialogResult
    }
    return Promise.resolve(this.status)
  }

  openAppSettings(): Promise<void> {
    this.openedSettingsPages.push("app")
    return Promise.resolve()
  }

  openBluetoothSettings(): Promise<void> {
    this.openedSettingsPages.push("bluetooth")
    return Promise.resolve()
  }
}
