import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

let site, lock, app, model

beforeEach(async () => {
  site = new TestSite()
  lock = site.addPairedLock({ name: "Side door" })
  app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  model = app.getModel(lock)
})

function relaunchApp() {
  app.launcher.stop()
  return launchStores(site.phone)
}

function getStoredKeys() {
  const { keyValueStorage, credentialStorage } = site.phone
  const keys = [...keyValueStorage.entries.keys(), ...credentialStorage.entries.keys()]
  return keys.filter((key) => key.includes(model.id))
}

test("a new name survives a restart", async () => {
  await app.locks.rename(model, "  Équipe 🚐 ")

  expect((await relaunchApp()).getModel(lock).record.name).toBe("Équipe 🚐")
})

test("a rename that cannot be stored is refused and not shown", async () => {
  site.phone.keyValueStorage.faults.failNext("write")

  await expect(app.locks.rename(model, "Rear door")).rejects.toMatchObject({ code: "write_failed" })
  expect(model.record.name).toBe("Side door")
})

test("a reported state is shown even if it cannot be stored", async () => {
  site.phone.keyValueStorage.faults.failAll("write")

  lock.setState("unlocked")
  await advanceTime(100)

  expect([model.record.state, app.storage.hasFailedWrites]).toEqual(["unlocked", true])
})

test("a failed background write is retried", async () => {
  site.phone.keyValueStorage.faults.failNext("write")
  lock.setState("unlocked")

  await advanceTime(11_000)

  expect(app.storage.hasFailedWrites).toBe(false)
})

test("removing a lock deletes its record, activity and credential", async () => {
  await app.locks.remove(model)
  await advanceTime(1_000)

  expect(getStoredKeys()).toEqual([])
})

test("removing a lock ends its connection", async () => {
  await app.locks.remove(model)
  await advanceTime(5_000)

  expect(lock.connectionCount).toBe(0)
})

test("a command in flight does not bring a removed lock back", async () => {
  const outcome = app.commands.send(model, "unlock")
  await advanceTime(100)

  await app.locks.remove(model)
  await waitForResult(outcome)
  await advanceTime(1_000)

  expect(getStoredKeys()).toEqual([])
})

test("a removal that cannot be stored keeps the lock working", async () => {
  site.phone.keyValueStorage.faults.failNext("write")
  await expect(app.locks.remove(model)).rejects.toMatchObject({ code: "write_failed" })

  expect(await waitForResult(app.commands.send(model, "unlock"))).toEqual({ result: "ok" })
})
