import { Platform } from "react-native"
import { checkMultiple, PERMISSIONS, requestMultiple } from "react-native-permissions"

import { bluetoothPermission } from "./bluetoothPermission"

jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"))

test.each([
  ["granted", "granted", "granted"],
  ["granted", "denied", "requestable"],
  ["denied", "blocked", "blocked"],
] as const)("on Android, scan %s and connect %s is %s", async (scan, connect, expectedStatus) => {
  jest.replaceProperty(Platform, "OS", "android")
  jest.mocked(requestMultiple).mockResolvedValue({
    [PERMISSIONS.ANDROID.BLUETOOTH_SCAN]: scan,
    [PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]: connect,
  })

  expect(await bluetoothPermission.request()).toBe(expectedStatus)
})

test("on iOS, a request that is granted while Bluetooth is off reports granted", async () => {
  jest.replaceProperty(Platform, "OS", "ios")
  jest.mocked(requestMultiple).mockResolvedValue({ [PERMISSIONS.IOS.BLUETOOTH]: "unavailable" })
  jest.mocked(checkMultiple).mockResolvedValue({ [PERMISSIONS.IOS.BLUETOOTH]: "granted" })

  expect(await bluetoothPermission.request()).toBe("granted")
})
