import type { AppServices, DeviceInformation } from "app/services/AppServices"

import { FakeAppState } from "./FakeAppState"
import { FakeBluetoothPermission } from "./FakeBluetoothPermission"
import { FakeClipboard } from "./FakeClipboard"
import { FakeCredentialStorage } from "./FakeCredentialStorage"
import { FakeDeviceAuthentication } from "./FakeDeviceAuthentication"
import { FakeFileExport } from "./FakeFileExport"
import { FakeFirmwareFiles } from "./FakeFirmwareFiles"
import { FakeHaptics } from "./FakeHaptics"
import { FakeIncomingUrls } from "./FakeIncomingUrls"
import { FakeKeepAwake } from "./FakeKeepAwake"
import { FakeKeyValueStorage } from "./FakeKeyValueStorage"
import { FakePhoneClock } from "./FakePhoneClock"
import { FakeShareSheet } from "./FakeShareSheet"
import { FakeSplashScreen } from "./FakeSplashScreen"

type FakedServiceName = Exclude<keyof AppServices, "lockTransport" | "crashReporter" | "DatePicker">

export interface FakeServices extends Pick<AppServices, FakedServiceName> {
  bluetoothPermission: FakeBluetoothPermission
  keyValueStorage: FakeKeyValueStorage
  credentialStorage: FakeCredentialStorage
  clock: FakePhoneClock
  deviceAuthentication: FakeDeviceAuthentication
  appState: FakeAppState
  incomingUrls: FakeIncomingUrls
  shareSheet: FakeShareSheet
  fileExport: FakeFileExport
  clipboard: FakeClipboard
  keepAwake: FakeKeepAwake
  haptics: FakeHaptics
  splashScreen: FakeSplashScreen
}

const DEVICE_INFORMATION: DeviceInformation = {
  appVersion: "1.0.0",
  buildNumber: "1",
  deviceName: "Sam's phone",
  deviceModel: "Simulated phone",
  operatingSystem: "Simulator 1.0",
  uses24HourClock: true,
}

/** An active phone with empty storage, Bluetooth permission and no device authentication. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    bluetoothPermission: new FakeBluetoothPermission(),
    keyValueStorage: new FakeKeyValueStorage(),
    credentialStorage: new FakeCredentialStorage(),
    clock: new FakePhoneClock(),
    deviceAuthentication: new FakeDeviceAuthentication(),
    appState: new FakeAppState(),
    incomingUrls: new FakeIncomingUrls(),
    shareSheet: new FakeShareSheet(),
    fileExport: new FakeFileExport(),
    clipboard: new FakeClipboard(),
    firmwareFiles: new FakeFirmwareFiles(),
    keepAwake: new FakeKeepAwake(),
    haptics: new FakeHaptics(),
    deviceInformation: { ...DEVICE_INFORMATION },
    splashScreen: new FakeSplashScreen(),
    ...overrides,
  }
}
