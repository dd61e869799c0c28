import { act, screen } from "@testing-library/react-native"

import { seedGroups } from "dev/fixtures/seedPhone"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

const WRONG_PIN = "9999"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function openAddLock() {
  await renderApp(site.phone)
  await press("Add a lock", { settleMs: 2_000 })
}

describe("the scan", () => {
  test("the permission is explained before the system dialog opens", async () => {
    site.phone.bluetoothPermission.status = "requestable"
    await openAddLock()

    expect(screen.getByRole("heading", { name: "Allow Bluetooth" })).toBeOnTheScreen()
    expect(site.phone.bluetoothPermission.requestCount).toBe(0)
  })

  test("granting the permission lists the nearby locks", async () => {
    const { serial } = site.addLock()
    site.radio.setRssi(serial, -50)
    site.phone.bluetoothPermission.status = "requestable"
    await openAddLock()

    await press("Continue", { settleMs: 2_000 })

    expect(screen.getByRole("button", { name: `DLC-${serial}, Strong signal` })).toBeOnTheScreen()
  })

  test("denying the permission leads to the phone's settings", async () => {
    Object.assign(site.phone.bluetoothPermission, {
      status: "requestable",
      dialogResult: "blocked",
    })
    await openAddLock()

    await press("Continue")
    await press("Open settings")

    expect(site.phone.bluetoothPermission.openedSettingsPages).toEqual(["app"])
  })

  test("turning Bluetooth off replaces the list", async () => {
    await openAddLock()

    act(() => site.phone.gattClient.setBluetoothState("off"))
    await advanceAppTime(300)

    expect(screen.getByRole("heading", { name: "Bluetooth is off" })).toBeOnTheScreen()
  })

  test("advice appears after 10 s without a lock", async () => {
    await openAddLock()
    expect(screen.queryByText("Stand next to the lock")).toBeNull()

    await advanceAppTime(9_000)

    expect(screen.getByText("Stand next to the lock")).toBeOnTheScreen()
  })

  test("a lock that is already added opens its detail", async () => {
    site.addPairedLock({ name: "Side door" })
    await openAddLock()

    await press(/Added as Side door/)

    expect(screen.getByRole("heading", { name: "Side door" })).toBeOnTheScreen()
  })
})

describe("the form", () => {
  let lock
  beforeEach(async () => {
    seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
    lock = site.addLock()
    await openAddLock()
    await press(new RegExp(lock.serial))
  })

  async function submitForm(pin, name = "Side door") {
    typeText("PIN", pin)
    typeText("Name", name)
    await press("Add lock", { settleMs: 3_000 })
  }

  test("the lock is added to the chosen group", async () => {
    await press(/^Group/)
    await press("Van 1", { role: "radio" })

    await submitForm(lock.pins.user)

    expect(screen.getByLabelText("Group, Van 1")).toBeOnTheScreen()
    expect(screen.getByRole("heading", { name: "Locked" })).toBeOnTheScreen()
  })

  test("a short PIN is an error of the PIN field", async () => {
    await submitForm("12")

    expect(screen.getByHintText("Enter 4 to 8 digits.")).toBe(screen.getByLabelText("PIN"))
  })

  test("a blank name is an error of the name field", async () => {
    await submitForm(lock.pins.user, " ")

    expect(screen.getByHintText("Enter a name.")).toBe(screen.getByLabelText("Name"))
  })

  test("a rejected PIN keeps the typed name", async () => {
    await submitForm(WRONG_PIN)

    expect(screen.getByText(/^PIN rejected/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Side door")
  })

  test("a throttled attempt shows the wait and leaves the form enabled", async () => {
    for (const pin of Array(4).fill(WRONG_PIN)) {
      await submitForm(pin)
    }

    expect(screen.getByText(/^Too many wrong PINs/)).toBeOnTheScreen()
    expect(screen.getByText(/^Try again in 0:5\d$/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Add lock" })).toBeEnabled()
  })

  describe("with only the admin level blocked for an hour", () => {
    beforeEach(() => {
      const snapshot = lock.createSnapshot()
      snapshot.memory.attemptCounts.admin = 12
      lock.restoreSnapshot({ ...snapshot, blockedCounters: ["admin"] })
    })

    test("a wrong PIN is rejected as the user PIN", async () => {
      await submitForm(WRONG_PIN)

      expect(screen.getByText(/^PIN rejected as the user PIN/)).toBeOnTheScreen()
    })

    test("the wait names the admin PIN", async () => {
      await submitForm(WRONG_PIN)

      expect(screen.getByText(/^Admin PIN paused for 59:5\d$/)).toBeOnTheScreen()
      expect(screen.queryByText(/^Try again in/)).not.toBeOnTheScreen()
    })

    test("the third wrong PIN shows the user level's shorter wait", async () => {
      for (const pin of Array(3).fill(WRONG_PIN)) {
        await submitForm(pin)
      }

      expect(screen.getByText(/^Try again in 0:5\d$/)).toBeOnTheScreen()
    })
  })

  test("a lock that has left says to move closer", async () => {
    site.radio.setInRange(lock.serial, false)

    await submitForm(lock.pins.user)
    await advanceAppTime(8_000)

    expect(screen.getByText(/Move closer/)).toBeOnTheScreen()
  })

  test("a failed write is shown", async () => {
    site.phone.keyValueStorage.faults.failNext("write")

    await submitForm(lock.pins.user)

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen()
  })

  test("going back with typed text asks first", async () => {
    typeText("Name", "Side door")

    await press("Back")

    expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen()
  })

  test("discarding the form during the PIN check adds no lock", async () => {
    typeText("PIN", lock.pins.user)
    typeText("Name", "Side door")
    await press("Add lock")

    await press("Back")
    await press("Discard")
    await advanceAppTime(5_000)

    expect(site.phone.credentialStorage.entries.size).toBe(0)
    expect(screen.queryByText("Side door added")).not.toBeOnTheScreen()
  })
})
