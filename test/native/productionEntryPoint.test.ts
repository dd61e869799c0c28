import { screen } from "@testing-library/react-native"
import { NativeModules } from "react-native"

import { fakeBlePlxModule, resetFakeBlePlxModule } from "./fakeBlePlxModule"
import { fakeKeychainModule as keychain } from "./fakeKeychainModule"
import { launchEntryPoint } from "./launchEntryPoint"

const ENTRY_POINT = "index.js"

beforeEach(() => {
  resetFakeBlePlxModule()
  keychain.reset("ios")
})

test("a first launch replaces the splash screen with the empty lock list", async () => {
  await launchEntryPoint(ENTRY_POINT)

  expect(screen.getByText("No locks yet")).toBeVisible()
  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled()
})

test("the app stays locked when the keychain's prompt is cancelled", async () => {
  keychain.promptErrorCode = "E_AUTH_CANCELED"

  await launchEntryPoint(ENTRY_POINT)

  expect(screen.getByText("The app is still locked")).toBeVisible()
})

test("the phone's Bluetooth starts scanning", async () => {
  await launchEntryPoint(ENTRY_POINT)

  expect(fakeBlePlxModule.startDeviceScan).toHaveBeenCalled()
})
