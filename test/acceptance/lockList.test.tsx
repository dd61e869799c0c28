import { act, screen } from "@testing-library/react-native"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"
import { z } from "zod"

import { activityEventSchema } from "core/activity/activityEvent"
import { Database } from "core/storage/Database"
import { getActivityKey } from "core/storage/storageKeys"
import { seedGroups } from "dev/fixtures/seedPhone"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { advanceAppTime, press, renderApp } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function addVanLocks() {
  seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
  return {
    door: site.addPairedLock({ name: "Side door", groupId: "van" }),
    box: site.addPairedLock({ name: "Roof box", groupId: "van" }),
  }
}

async function longPressVan() {
  act(() => fireGestureHandler(getByGestureTestId("group-long-press-van")))
  await advanceAppTime(300)
}

function readEvents({ serial }: SimulatedLock) {
  const database = new Database(site.phone.keyValueStorage)
  return database.read(getActivityKey(`lock-${serial}`), z.array(activityEventSchema))
}

test("acceptance 3: Unlock all on a group unlocks both locks and logs two quick actions", async () => {
  const { door, box } = addVanLocks()
  await renderApp(site.phone)
  await advanceAppTime(4_000)

  await longPressVan()
  await press("Unlock all", { settleMs: 2_000 })
  await press("Done")

  expect(screen.getByRole("button", { name: /^Side door, Unlocked/ })).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /^Roof box, Unlocked/ })).toBeOnTheScreen()
  const expectedEvents = [{ action: "unlock", result: "ok", source: "quick_action" }]
  expect(await readEvents(door)).toMatchObject(expectedEvents)
  expect(await readEvents(box)).toMatchObject(expectedEvents)
})

test("acceptance 4: Lock all with a lock out of range reports it and logs a timeout", async () => {
  const { box } = addVanLocks()
  site.radio.setInRange(box.serial, false)
  await renderApp(site.phone)
  await advanceAppTime(4_000)

  await longPressVan()
  await press("Lock all", { settleMs: 11_000 })

  expect(screen.getByText("1 succeeded, 1 failed")).toBeOnTheScreen()
  expect(screen.getByLabelText("Roof box, Out of range")).toBeOnTheScreen()
  expect(await readEvents(box)).toMatchObject([{ action: "lock", result: "timeout" }])
})

test("acceptance 6: the low-battery badge and banner follow the threshold", async () => {
  site.addPairedLock({ name: "Roof box" }, { battery: 15 })
  await renderApp(site.phone)
  await advanceAppTime(3_000)
  const getRow = () => screen.getByRole("button", { name: /^Roof box, / })
  expect(getRow()).toHaveTextContent(/Low battery/)
  expect(screen.getByText("Roof box has a low battery (15%)")).toBeOnTheScreen()

  await press("Settings", { role: "tab" })
  await press(/^Decrease .*battery/i)
  await press(/^Decrease .*battery/i)
  expect(screen.getByText("10%")).toBeOnTheScreen()
  await press("Locks", { role: "tab" })

  expect(getRow()).not.toHaveTextContent(/Low battery/)
  expect(screen.queryByText(/has a low battery/)).not.toBeOnTheScreen()
})

test("acceptance 10: the Disconnected filter lists only disconnected locks", async () => {
  site.addPairedLock({ name: "Side door" })
  const absent = site.addPairedLock({ name: "Roof box" })
  const refused = site.addPairedLock({ name: "Parts cage" })
  site.radio.setInRange(absent.serial, false)
  site.phone.credentialStorage.entries.delete(`lock-${refused.serial}`)
  await renderApp(site.phone)
  await advanceAppTime(4_000)

  await press("Disconnected", { role: "checkbox" })

  expect(screen.getByRole("button", { name: /^Parts cage, .*Disconnected/ })).toBeOnTheScreen()
  expect(screen.queryByText("Side door")).not.toBeOnTheScreen()
  expect(screen.queryByText("Roof box")).not.toBeOnTheScreen()
})
