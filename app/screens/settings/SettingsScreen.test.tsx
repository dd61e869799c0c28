import { act, fireEvent, screen } from "@testing-library/react-native"

import { getActivityKey, SETTINGS_KEY } from "core/storage/storageKeys"
import { encodeStoredValue } from "core/storage/storedValue"
import { seedSettings } from "dev/fixtures/seedPhone"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite

beforeEach(() => {
  site = new TestSite()
})

async function openSettings() {
  await renderApp(site.phone)
  await press("Settings", { role: "tab" })
}

function readStoredData(key: string) {
  return JSON.parse(site.phone.keyValueStorage.entries.get(key)!).data
}

/** Adds an out-of-range lock with `eventCount` stored events, and returns their storage key. */
function addLockWithEvents(eventCount: number) {
  const lock = site.addPairedLock()
  site.radio.setInRange(lock.serial, false)
  const lockId = `lock-${lock.serial}`
  const events = Array.from({ length: eventCount }, (_, index) => ({
    id: `${lockId}-${index}`,
    lockId,
    at: Date.now() - index * 60_000,
    action: "unlock",
    result: "ok",
    source: "app",
    detail: null,
    actorLabel: null,
    logSequence: null,
    isTimeApproximate: false,
    hasGapBefore: false,
  }))
  site.phone.keyValueStorage.entries.set(getActivityKey(lockId), encodeStoredValue(events))
  return getActivityKey(lockId)
}

async function chooseRetention(option: string) {
  await press(/^Activity history/)
  await press(option, { role: "radio" })
  await advanceAppTime(300)
}

describe("the app lock switch", () => {
  test("is off and explained until the phone has a screen lock", async () => {
    await openSettings()
    expect(screen.getByRole("switch", { checked: false })).toBeDisabled()
    expect(screen.getByText(/^This phone has no screen lock/)).toBeVisible()

    act(() => site.phone.appState.setStatus("background"))
    site.phone.deviceAuthentication.isEnrolled = true
    act(() => site.phone.appState.setStatus("active"))
    await advanceAppTime(0)
    expect(screen.getByRole("switch", { checked: false })).toBeEnabled()
  })

  test("stays on and says why if authentication fails", async () => {
    seedSettings(site.phone, { appLock: true })
    site.phone.deviceAuthentication.isEnrolled = true
    await openSettings()
    site.phone.deviceAuthentication.scriptedResult = "failed"
    await press(/^App lock/, { role: "switch" })
    expect(screen.getByRole("switch")).toBeChecked()
    expect(screen.getByText("Couldn't confirm it's you")).toBeVisible()
  })
})

describe("the low-battery threshold", () => {
  test("keeps every step of taps that outrun the writes", async () => {
    await openSettings()
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      fireEvent.press(screen.getByRole("button", { name: "Increase Low battery" }))
    }
    await advanceAppTime(0)
    expect(readStoredData(SETTINGS_KEY).lowBatteryThreshold).toBe(35)
  })

  test("returns to the stored value and says so after a failed write", async () => {
    await openSettings()
    site.phone.keyValueStorage.faults.failAll("write")
    await press("Decrease Low battery")
    expect(screen.getByText("20%")).toBeVisible()
    expect(screen.getByText(/^Couldn't save/)).toBeVisible()
  })
})

describe("the activity retention", () => {
  test("is raised without a question", async () => {
    await openSettings()
    await chooseRetention("2,000 events")
    expect(screen.getByText("Newest 2,000 events per lock")).toBeVisible()
  })

  test("counts the events of all locks and offers an export before deleting", async () => {
    const keys = [130, 105, 40].map(addLockWithEvents)
    await openSettings()
    await chooseRetention("100 events")
    expect(screen.getByText("Delete 35 older events?")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: /^Export/ })).toBeOnTheScreen()

    await press("Delete events")
    expect(keys.map((key) => readStoredData(key).length)).toEqual([100, 100, 40])
  })

  test("changes nothing if the deletion is cancelled", async () => {
    const key = addLockWithEvents(130)
    await openSettings()
    await chooseRetention("100 events")
    await press("Cancel")
    expect(readStoredData(key)).toHaveLength(130)
    expect(readStoredData(SETTINGS_KEY).activityRetention).toBe(500)
  })

  test("reports a failed write and finishes on a retry", async () => {
    const key = addLockWithEvents(130)
    await openSettings()
    await chooseRetention("100 events")
    site.phone.keyValueStorage.faults.failNext("write")
    await press("Delete events")
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen()

    await press("Delete events")
    expect(readStoredData(key)).toHaveLength(100)
  })

  test("keeps its old value if the trim does not finish", async () => {
    addLockWithEvents(130)
    await openSettings()
    await chooseRetention("100 events")
    const { keyValueStorage } = site.phone
    const unsubscribe = keyValueStorage.subscribeToAccess(({ operation }) => {
      if (operation === "read") keyValueStorage.faults.failAll("write")
    })

    await press("Delete events")
    unsubscribe()

    expect(readStoredData(SETTINGS_KEY).activityRetention).toBe(500)
  })

  test("trims the other locks and keeps activity that is unreadable", async () => {
    const [unreadableKey, key] = [addLockWithEvents(0), addLockWithEvents(130)]
    site.phone.keyValueStorage.entries.set(unreadableKey, "{")
    await openSettings()
    await chooseRetention("100 events")
    await press("Delete events")
    expect(readStoredData(key)).toHaveLength(100)
    expect(site.phone.keyValueStorage.entries.get(unreadableKey)).toBe("{")
  })
})

test("changes the user's label", async () => {
  await openSettings()
  await press(/^Your name/)
  typeText("Name", "Dana")
  await press("Save")
  expect(screen.getByRole("button", { name: "Your name, Dana" })).toBeVisible()
})

test("shows a licence's text", async () => {
  await openSettings()
  await press("Licences")
  await press(/^Inter,/)
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen()
})
