import { inspect } from "node:util"

import { MAX_LOCK_COUNT } from "core/locks/lock"
import { getLockKey, isLockKey } from "core/storage/storageKeys"
import { FakeCredentialStorage } from "dev/fakes/FakeCredentialStorage"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"
import { seedGroups } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

const WRONG_PIN = "99887766"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function addLock(app, lock, input = {}) {
  await waitUntil(() => app.scan.signalsBySerial.has(lock.serial))
  const defaults = { serial: lock.serial, pin: lock.pins.user, name: "Side door", groupId: null }
  return waitForResult(app.pairing.addLock({ ...defaults, ...input }))
}

function relaunch(app) {
  app.launcher.stop()
  return launchStores(site.phone)
}

function expectNothingStored(phone) {
  expect([...phone.keyValueStorage.entries.keys()].filter(isLockKey)).toEqual([])
  expect(phone.credentialStorage.getSnapshot()).toEqual({})
}

describe("adding a lock", () => {
  let lock, app
  beforeEach(async () => {
    lock = site.addLock({ battery: 87, userPin: "08174263", adminPin: "64025391" })
    app = await launchStores(site.phone)
  })

  test("the user PIN gives user access and no admin session", async () => {
    const model = await addLock(app, lock)

    expect(model.record).toMatchObject({ credentialLevel: "user", state: "locked", battery: 87 })
    expect(app.adminSessions.hasSession(model)).toBe(false)
  })

  test("the admin PIN gives admin access and opens the admin session", async () => {
    const model = await addLock(app, lock, { pin: lock.pins.admin })

    expect(model.record.credentialLevel).toBe("admin")
    expect(app.adminSessions.hasSession(model)).toBe(true)
  })

  test("a pasted PIN with spaces is accepted", async () => {
    const model = await addLock(app, lock, { pin: " 0817 4263\n" })

    expect(model.connection).toBe("connected")
  })

  test("the lock obeys a command after a relaunch", async () => {
    await addLock(app, lock)
    app = await relaunch(app)

    await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

    expect(lock.state).toBe("unlocked")
  })

  test("a wrong PIN stores nothing", async () => {
    await expect(addLock(app, lock, { pin: WRONG_PIN })).rejects.toMatchObject({
      code: "pin_rejected",
    })

    expectNothingStored(site.phone)
  })

  test("the user PIN works while only the admin level is throttled", async () => {
    const otherApp = await launchStores(site.addPhone("van"))
    await addLock(app, lock, { pin: WRONG_PIN }).catch(() => null)
    await addLock(app, lock, { pin: WRONG_PIN }).catch(() => null)
    await addLock(otherApp, lock)
    await addLock(app, lock, { pin: WRONG_PIN }).catch(() => null)
    await expect(addLock(app, lock, { pin: WRONG_PIN })).rejects.toMatchObject({
      code: "throttled",
    })

    expect((await addLock(app, lock)).connection).toBe("connected")
  })

  test("a lock that has left is out of range", async () => {
    await waitUntil(() => app.scan.signalsBySerial.has(lock.serial))
    site.radio.setInRange(lock.serial, false)

    await expect(addLock(app, lock)).rejects.toMatchObject({ code: "out_of_range" })
  })

  test("the same lock cannot be added twice", async () => {
    await addLock(app, lock)

    await expect(addLock(app, lock)).rejects.toMatchObject({ code: "duplicate_lock" })
  })

  test.each(["user", "admin"])("the %s PIN is in no stored value or report", async (level) => {
    const { keyValueStorage, credentialStorage, crashReporter } = site.phone
    const accesses = []
    keyValueStorage.subscribeToAccess((access) => accesses.push(access))
    credentialStorage.subscribeToAccess((access) => accesses.push(access))

    const rejection = await addLock(app, lock, { pin: WRONG_PIN }).catch((error) => error)
    const model = await addLock(app, lock, { pin: lock.pins[level] })
    await waitForResult(app.commands.send(model, "unlock"))
    await advanceTime(1_000)

    const text = inspect([accesses, rejection, crashReporter], { depth: 9, maxStringLength: null })
    expect(text).toContain(lock.serial)
    expect(text).not.toContain(lock.pins[level])
    expect(text).not.toContain(WRONG_PIN)
  })

  test.each(["credentialStorage", "keyValueStorage"])(
    "a failed write to %s leaves nothing after a relaunch",
    async (storageName) => {
      site.phone[storageName].faults.failNext("write")
      await expect(addLock(app, lock)).rejects.toMatchObject({ code: "write_failed" })

      await relaunch(app)

      expectNothingStored(site.phone)
    },
  )

  test("a second attempt succeeds after a failed write", async () => {
    site.phone.keyValueStorage.faults.failNext("write")
    await addLock(app, lock).catch(() => null)

    const model = await addLock(app, lock)

    expect(app.locks.all).toEqual([model])
  })

  test("a kill between the two writes leaves nothing after a relaunch", async () => {
    const { keyValueStorage, credentialStorage } = site.phone
    let storageAtKill
    credentialStorage.subscribeToAccess(() => {
      storageAtKill ??= {
        keyValueStorage: new FakeKeyValueStorage(keyValueStorage.getSnapshot()),
        credentialStorage: new FakeCredentialStorage(credentialStorage.getSnapshot()),
      }
    })
    await addLock(app, lock)
    expect(storageAtKill.credentialStorage.entries.size).toBe(1)

    const restartedPhone = site.addPhone("restarted", storageAtKill)
    await launchStores(restartedPhone)

    expectNothingStored(restartedPhone)
  })
})

test("adding a lock while six are connected stays within six connections", async () => {
  const pairedLocks = site.addPairedLocks(6)
  const lock = site.addLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(...pairedLocks)
  let maxConnectionCount = 0
  site.radio.subscribeToPackets(() => {
    maxConnectionCount = Math.max(maxConnectionCount, site.phone.gattClient.connectionCount)
  })

  const model = await addLock(app, lock)

  expect(model.connection).toBe("connected")
  expect(maxConnectionCount).toBe(6)
})

test("a lock beyond the limit is refused", async () => {
  for (const { serial } of site.addPairedLocks(MAX_LOCK_COUNT)) {
    site.radio.setInRange(serial, false)
  }
  const lock = site.addLock()
  const app = await launchStores(site.phone)

  await expect(addLock(app, lock)).rejects.toMatchObject({ code: "too_many_locks", limit: 500 })
})

describe("a connected phone that an admin revokes", () => {
  let lock, app, model
  beforeEach(async () => {
    seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
    lock = site.addPairedLock({ name: "Side door", groupId: "van" })
    app = await launchStores(site.phone)
    model = app.getModel(lock)
    await waitForResult(app.commands.send(model, "unlock"))

    const adminApp = await launchStores(site.addPhone("admin"))
    const adminModel = await addLock(adminApp, lock, { pin: lock.pins.admin })
    const grants = await waitForResult(adminApp.admin.listGrants(adminModel))
    const grant = grants.find(({ isCaller }) => !isCaller)
    expect(model.connection).toBe("connected")
    await waitForResult(adminApp.admin.revokeGrant(adminModel, grant))
    await advanceTime(10_000)
  })

  test("sees that its access ended", () => {
    expect(model.accessProblem).toBe("revoked")
  })

  test("keeps the access problem after a wrong PIN", async () => {
    await expect(waitForResult(app.pairing.restoreAccess(model, WRONG_PIN))).rejects.toMatchObject({
      code: "pin_rejected",
    })

    expect(model.accessProblem).toBe("revoked")
  })

  test("controls the lock again after entering the PIN, also after a relaunch", async () => {
    await waitForResult(app.pairing.restoreAccess(model, lock.pins.user))
    app = await relaunch(app)

    await waitForResult(app.commands.send(app.getModel(lock), "lock"))

    expect(lock.state).toBe("locked")
  })

  test("keeps the name, group and activity after entering the PIN", async () => {
    await waitForResult(app.pairing.restoreAccess(model, lock.pins.user))
    await app.waitUntilConnected(lock)

    const events = await app.activity.getEvents(model.id)
    expect(model.record).toMatchObject({ name: "Side door", groupId: "van" })
    expect(events.filter(({ action }) => action === "unlock")).toMatchObject([{ source: "app" }])
  })
})

test("the PIN replaces a missing credential", async () => {
  const lock = site.addPairedLock()
  site.phone.credentialStorage.entries.clear()
  const app = await launchStores(site.phone)
  const model = app.getModel(lock)
  await waitUntil(() => model.accessProblem === "missing_credential")

  await waitForResult(app.pairing.restoreAccess(model, lock.pins.user))

  expect(model.accessProblem).toBeNull()
  expect(site.phone.keyValueStorage.entries.get(getLockKey(model.id))).not.toContain("missing")
})

test("a stored lock reconnects with its credential after a wrong PIN", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  const model = app.getModel(lock)

  await expect(waitForResult(app.pairing.restoreAccess(model, WRONG_PIN))).rejects.toThrow()
  await advanceTime(2_000)

  expect(model.connection).toBe("connected")
})

test("the log of a lock that was reset is read from its start after entering the PIN", async () => {
  const lock = site.addLock()
  const factorySnapshot = lock.createSnapshot()
  lock.appendLogEntries([1, 2].map((index) => ({ at: Date.now() - index, action: "lock" })))
  const app = await launchStores(site.phone)
  const model = await addLock(app, lock)
  await app.waitUntilConnected(lock)
  lock.restoreSnapshot(factorySnapshot)
  lock.appendLogEntries([{ at: Date.now(), action: "unlock" }])
  await waitUntil(() => model.accessProblem === "revoked")
  await advanceTime(1_000)

  await waitForResult(app.pairing.restoreAccess(model, lock.pins.user))
  await app.waitUntilConnected(lock)

  const events = await app.activity.getEvents(model.id)
  expect(events.map(({ action }) => action)).toEqual(["unlock", "lock", "lock"])
})

test("adding a lock whose record is unreadable leaves that record unchanged", async () => {
  const lock = site.addPairedLock()
  const key = getLockKey(`lock-${lock.serial}`)
  site.phone.keyValueStorage.entries.set(key, "{")
  const app = await launchStores(site.phone)

  const model = await addLock(app, lock)

  expect([model.connection, site.phone.keyValueStorage.entries.get(key)]).toEqual([
    "connected",
    "{",
  ])
})

test("a state reported while the new credential is being stored is shown at once", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  site.phone.credentialStorage.faults.latencyMs = 5_000
  const restoration = app.pairing.restoreAccess(app.getModel(lock), lock.pins.user)
  await advanceTime(2_000)

  lock.setState("unlocked")
  await advanceTime(100)

  expect(app.getModel(lock).record.state).toBe("unlocked")
  await waitForResult(restoration)
})
