import "./mockNativeModules"

import { screen } from "@testing-library/react-native"

import { createNativeServices } from "app/services/native/nativeServices"
import { TestSite } from "test/TestSite"

import { fakeBlePlxModule } from "./fakeBlePlxModule"
import { launchEntryPoint } from "./launchEntryPoint"

const ENTRY_POINT = "dev/phone/index.js"

test("the phone's Bluetooth stays unused", async () => {
  await launchEntryPoint(ENTRY_POINT)

  expect(fakeBlePlxModule.createClient).not.toHaveBeenCalled()
})

test("a real lock is not listed", async () => {
  const site = new TestSite()
  site.addPairedLock()
  const { keyValueStorage } = createNativeServices()
  await keyValueStorage.setMany(Object.fromEntries(site.phone.keyValueStorage.entries))

  await launchEntryPoint(ENTRY_POINT)

  expect(screen.getByText("No locks yet")).toBeVisible()
})

test("a real lock's credential is not deleted as an orphan", async () => {
  const { credentialStorage } = createNativeServices()
  await credentialStorage.setSecret("real-lock", "secret")

  await launchEntryPoint(ENTRY_POINT)

  expect(await credentialStorage.getSecret("real-lock")).toBe("secret")
})
