import { act, screen } from "@testing-library/react-native"

import { advanceAppTime, press, typeText } from "test/renderApp"
import { enterAdminPin, openAdminPrompt, openAdminSettings } from "test/steps/adminScreens"
import { TestSite } from "test/TestSite"

const IDLE_TIMEOUT_MS = 5 * 60_000
const UNCONFIRMED_MESSAGE = "Couldn't confirm the change. Keep both PINs and try the new one first."

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function openSettings(options = {}) {
  const lock = site.addPairedLock({}, options)
  await openAdminSettings(site.phone, lock)
  return lock
}

function setInRange(lock, isInRange) {
  act(() => site.radio.setInRange(lock.serial, isInRange))
}

test("a failed connection is not shown as a wrong PIN, and keeps the PIN", async () => {
  const lock = site.addPairedLock()
  await openAdminPrompt(site.phone)
  setInRange(lock, false)

  await enterAdminPin(lock.pins.admin, 11_000)

  expect(screen.getByText("Couldn't check the PIN")).toBeOnTheScreen()
  expect(screen.queryByText(/PIN rejected/)).toBeNull()
  expect(screen.getByLabelText("Admin PIN")).toHaveDisplayValue(lock.pins.admin)
})

describe("admin settings", () => {
  test("renaming changes the name", async () => {
    await openSettings()

    await press(/^Rename lock/)
    typeText("Name", "Roof box")
    await press("Save")

    expect(screen.getByRole("button", { name: /^Rename lock, Roof box/ })).toBeOnTheScreen()
  })

  test("delayed locking takes a preset", async () => {
    const lock = await openSettings()

    await press(/^Delayed locking/, { role: "switch" })
    await press("Lock after, 30 s")
    await press("5 min", { role: "radio" })
    await press("Save", { settleMs: 1_000 })

    expect(lock.status.settings).toMatchObject({ delayEnabled: true, delaySeconds: 300 })
    expect(screen.getByRole("button", { name: "Lock after, 5 min" })).toBeOnTheScreen()
  })

  test("a typed time outside the lock's range is refused", async () => {
    const lock = await openSettings()

    await press("Opening time, 5 s")
    typeText("Time in seconds", "31")
    await press("Save")

    expect(screen.getByText("Enter a whole number from 1 to 30.")).toBeOnTheScreen()
    expect(lock.status.settings.openingTimeSeconds).toBe(5)
  })

  test("the switch stays off when the lock cannot be reached", async () => {
    setInRange(await openSettings(), false)

    await press(/^Delayed locking/, { role: "switch", settleMs: 11_000 })

    expect(screen.getByRole("switch", { name: /^Delayed locking/ })).not.toBeChecked()
    expect(screen.getByText(/^Couldn't reach the lock/)).toBeOnTheScreen()
  })

  test("a model without an opening time has no such row", async () => {
    await openSettings({ model: "DLC-100" })

    expect(screen.getByText("Delayed locking")).toBeOnTheScreen()
    expect(screen.queryByText("Opening time")).toBeNull()
  })

  test("removing the lock returns to the list", async () => {
    await openSettings()

    await press("Remove lock")
    await press("Remove lock", { settleMs: 1_000 })

    expect(screen.getByText("No locks yet")).toBeOnTheScreen()
  })
})

describe("changing a PIN", () => {
  async function submitPins(level, pin, repeatedPin = pin) {
    await press(`Change ${level} PIN`)
    typeText(`New ${level} PIN`, pin)
    typeText("Repeat the new PIN", repeatedPin)
    await press("Change PIN")
  }

  test("leading zeros are kept", async () => {
    const lock = await openSettings()

    await submitPins("user", "004711")

    expect(screen.getByText("User PIN changed")).toBeOnTheScreen()
    expect(lock.pins.user).toBe("004711")
  })

  test("two different entries are refused", async () => {
    const lock = await openSettings()
    const previousPin = lock.pins.admin

    await submitPins("admin", "004711", "004712")

    expect(screen.getByText("The two PINs don't match.")).toBeOnTheScreen()
    expect(lock.pins.admin).toBe(previousPin)
  })

  test("the other level's PIN is refused", async () => {
    const lock = await openSettings()

    await submitPins("admin", lock.pins.user)

    expect(screen.getByText("The user PIN and the admin PIN must be different.")).toBeOnTheScreen()
  })

  test("an unanswered change is shown before the PIN prompt returns", async () => {
    const lock = await openSettings()
    site.radio.dropAfterPackets(lock.serial, "to_phone", 0)

    await submitPins("admin", "004711")
    expect(screen.getByText(UNCONFIRMED_MESSAGE)).toBeOnTheScreen()
    expect(screen.queryByLabelText("Admin PIN")).toBeNull()

    await press("Done")
    await enterAdminPin("004711", 4_000)
    expect(screen.getByRole("heading", { name: "Admin settings" })).toBeOnTheScreen()
  })

  test("a typed PIN outlasts the end of the session", async () => {
    const lock = await openSettings()
    await press("Change user PIN")
    typeText("New user PIN", "004711")

    await advanceAppTime(IDLE_TIMEOUT_MS)
    await enterAdminPin(lock.pins.admin)

    expect(screen.getByLabelText("New user PIN")).toHaveDisplayValue("004711")
  })

  test("going back with a typed PIN asks first", async () => {
    await openSettings()
    await press("Change user PIN")
    typeText("New user PIN", "004711")

    await press("Back")
    await press("Discard")

    expect(screen.getByRole("heading", { name: "Admin settings" })).toBeOnTheScreen()
  })
})

describe("who has access", () => {
  test("another phone is revoked after a warning", async () => {
    const lock = await openSettings()
    act(() => void lock.provisionCredential("user", "Alex's phone"))
    await press("Who has access")
    expect(screen.getByText("This phone")).toBeOnTheScreen()

    await press(/^Alex's phone, Revoke/)
    expect(screen.getByText(/every share made on it ends too/)).toBeOnTheScreen()
    expect(screen.getByText(/^Anyone who knows the PIN can add the lock again/)).toBeOnTheScreen()
    await press("Revoke access", { settleMs: 1_000 })

    expect(screen.getByText("Phones · 1")).toBeOnTheScreen()
  })

  test("a failed load can be retried", async () => {
    const lock = await openSettings()
    setInRange(lock, false)
    await press("Who has access", { settleMs: 11_000 })
    expect(screen.getByText("Couldn't get the list")).toBeOnTheScreen()

    setInRange(lock, true)
    await press("Try again", { settleMs: 4_000 })

    expect(screen.getByText("This phone")).toBeOnTheScreen()
  })
})
