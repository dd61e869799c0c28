import { getActivityKey, getLockKey, GROUPS_KEY, SETTINGS_KEY } from "core/storage/storageKeys"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

test("launch reads no activity", async () => {
  site.addPairedLocks(5)
  const readKeys = []
  site.phone.keyValueStorage.subscribeToAccess(({ entries }) =>
    readKeys.push(...Object.keys(entries)),
  )

  await launchStores(site.phone)

  expect(readKeys.filter((key) => key.startsWith(getActivityKey("")))).toEqual([])
})

test("a launch that cannot read the storage fails and keeps every credential", async () => {
  site.addPairedLock()
  site.phone.keyValueStorage.faults.failAll("read")

  const app = await launchStores(site.phone)

  expect([app.launcher.status, site.phone.credentialStorage.entries.size]).toEqual(["failed", 1])
})

test("a failed launch can be retried", async () => {
  site.addPairedLock()
  site.phone.keyValueStorage.faults.failNext("read")
  const app = await launchStores(site.phone)

  await app.launcher.start()

  expect([app.launcher.status, app.locks.all.length]).toEqual(["ready", 1])
})

test("launch deletes a credential that has no record", async () => {
  site.phone.credentialStorage.entries.set("earlier-install", "secret")

  await launchStores(site.phone)

  expect(site.phone.credentialStorage.entries.size).toBe(0)
})

test("a record without a credential is kept and asks for the PIN", async () => {
  const lock = site.addPairedLock()
  site.phone.credentialStorage.entries.clear()
  const app = await launchStores(site.phone)

  await advanceTime(2_000)

  expect(app.getModel(lock).accessProblem).toBe("missing_credential")
})

test("a keychain that fails to read is not shown as an access problem", async () => {
  const lock = site.addPairedLock()
  site.phone.credentialStorage.faults.failAll("read")
  const app = await launchStores(site.phone)

  await advanceTime(2_000)

  expect(app.getModel(lock).accessProblem).toBeNull()
})

test("stopping leaves no timer behind", async () => {
  const locks = site.addPairedLocks(3)
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(...locks)
  await waitForResult(app.quickActions.run("unlock", app.locks.all, null))

  app.launcher.stop()
  await advanceTime(1_000)

  expect(jest.getTimerCount()).toBe(0)
})

describe("with an unreadable lock record", () => {
  let app, key
  beforeEach(async () => {
    const [damagedLock] = site.addPairedLocks(2)
    key = getLockKey(`lock-${damagedLock.serial}`)
    site.phone.keyValueStorage.entries.set(key, '{"version":1,"da')
    app = await launchStores(site.phone)
  })

  test("the other locks open", () => {
    expect(app.locks.all).toHaveLength(1)
  })

  test("the record is reported", () => {
    expect(app.storage.unreadableKeys).toEqual([key])
  })

  test("its credential is kept", () => {
    expect(site.phone.credentialStorage.entries.size).toBe(2)
  })
})

test("unreadable groups are not overwritten by a new group", async () => {
  site.phone.keyValueStorage.entries.set(GROUPS_KEY, '{"version":2,"data":[]}')
  const app = await launchStores(site.phone)

  await expect(app.groups.create("Van 1", null)).rejects.toMatchObject({ code: "unreadable" })
})

test("unreadable settings do not lower the retention", async () => {
  site.phone.keyValueStorage.entries.set(SETTINGS_KEY, "damaged")

  const app = await launchStores(site.phone)

  expect(app.settings.values.activityRetention).toBe(2_000)
})
