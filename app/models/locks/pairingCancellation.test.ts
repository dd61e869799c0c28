import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site: TestSite
let controller: AbortController
beforeEach(() => {
  site = new TestSite()
  controller = new AbortController()
})

async function abortWhen(condition, pairing) {
  const outcome = pairing.catch((error) => error)
  await waitUntil(condition)
  controller.abort()
  const error = await waitForResult(outcome)
  await advanceTime(1_000)
  return error
}

describe.each([
  { phase: "connecting", hasStarted: () => true },
  { phase: "checking the PIN", hasStarted: (lock) => lock.connectionCount > 0 },
  { phase: "storing the lock", hasStarted: () => site.phone.credentialStorage.entries.size > 0 },
])("cancelling addLock while $phase", ({ hasStarted }) => {
  let lock, app, error
  beforeEach(async () => {
    lock = site.addLock()
    app = await launchStores(site.phone)
    await waitUntil(() => app.scan.signalsBySerial.has(lock.serial))
    site.phone.keyValueStorage.faults.latencyMs = 200
    const input = { serial: lock.serial, pin: lock.pins.admin, name: "Side door", groupId: null }
    error = await abortWhen(() => hasStarted(lock), app.pairing.addLock(input, controller.signal))
  })

  test("rejects with cancelled", () => {
    expect(error).toMatchObject({ code: "cancelled" })
  })

  test("leaves no lock, stored value or connection", () => {
    expect(app.locks.all).toEqual([])
    expect([...site.phone.keyValueStorage.entries.keys()]).toEqual(["settings"])
    expect(site.phone.credentialStorage.entries.size).toBe(0)
    expect(lock.connectionCount).toBe(0)
  })
})

test("cancelling restoreAccess while checking the PIN keeps the stored credential", async () => {
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  const credentials = site.phone.credentialStorage.getSnapshot()

  const pairing = app.pairing.restoreAccess(app.getModel(lock), lock.pins.user, controller.signal)
  await abortWhen(() => true, pairing)

  expect(site.phone.credentialStorage.getSnapshot()).toEqual(credentials)
})
