import type { AppServices } from "app/services/AppServices"
import { BluetoothLockTransport } from "core/transport/BluetoothLockTransport"
import { systemClock } from "core/utils/Clock"

import { appState } from "./appState"
import { BlePlxGattClient } from "./bluetooth/BlePlxGattClient"
import { bluetoothPermission } from "./bluetooth/bluetoothPermission"
import { clipboard } from "./clipboard"
import { DatePicker } from "./DatePicker"
import { getDeviceInformation } from "./deviceInformation"
import { fileExport } from "./fileExport"
import { firmwareFiles } from "./firmwareFiles"
import { haptics } from "./haptics"
import { keepAwake } from "./keepAwake"
import { deviceAuthentication } from "./keychain/deviceAuthentication"
import { KeychainCredentialStorage } from "./keychain/KeychainCredentialStorage"
import { keyValueStorage } from "./keyValueStorage"
import { LinkingUrls } from "./LinkingUrls"
import { createCrashReporter } from "./sentry/crashReporter"
import { shareSheet } from "./shareSheet"
import { splashScreen } from "./splashScreen"

/** Call once per process: it starts Sentry. */
export function createNativeServices(): AppServices {
  return {
    crashReporter: createCrashReporter(),
    lockTransport: new BluetoothLockTransport(new BlePlxGattClient(), systemClock),
    bluetoothPermission,
    keyValueStorage,
    credentialStorage: new KeychainCredentialStorage("credential"),
    clock: systemClock,
    deviceAuthentication,
    appState,
    incomingUrls: new LinkingUrls(),
    shareSheet,
    fileExport,
    clipboard,
    firmwareFiles,
    keepAwake,
    haptics,
    deviceInformation: getDeviceInformation(),
    splashScreen,
    DatePicker,
  }
}
