import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

/** Uses up the scan starts, so that the scan is delayed for about 25 s after the last return. */
async function launchWithDelayedScan() {
  const app = await launchStores(site.phone)
  for (let index = 0; index < 4; index += 1) {
    await advanceTime(1_000)
    site.phone.appState.setStatus("background")
    await advanceTime(500)
    site.phone.appState.setStatus("active")
  }
  await advanceTime(0)
  expect(site.phone.gattClient.isScanning).toBe(false)
  return app
}

describe("while the start limit delays the scan", () => {
  test("a tap unlocks a lock in range", async () => {
    const lock = site.addPairedLock()
    const app = await launchWithDelayedScan()

    const outcome = await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

    expect([outcome.result, lock.state]).toEqual(["ok", "unlocked"])
  })

  test("a tap unlocks a lock that came into range after the last scan", async () => {
    const lock = site.addPairedLock()
    site.radio.setInRange(lock.serial, false)
    const app = await launchWithDelayedScan()
    site.radio.setInRange(lock.serial, true)

    await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

    expect(lock.state).toBe("unlocked")
  })

  test("a tap on an absent lock fails as out of range", async () => {
    const lock = site.addPairedLock()
    const app = await launchWithDelayedScan()
    site.radio.setInRange(lock.serial, false)

    const outcome = await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

    expect(outcome).toEqual({ result: "timeout", reason: "out_of_range" })
  })

  test("an absent lock does not delay the others of a quick action", async () => {
    const [absentLock, ...presentLocks] = site.addPairedLocks(13)
    site.radio.setInRange(absentLock.serial, false)
    const app = await launchWithDelayedScan()

    await waitForResult(app.quickActions.run("unlock", app.locks.all, null))

    expect(presentLocks.map((lock) => lock.state)).toEqual(Array(12).fill("unlocked"))
  })

  test("a lock from the previous scan can be added", async () => {
    const { serial, pins } = site.addLock()
    const app = await launchWithDelayedScan()

    const input = { serial, pin: pins.user, name: "Side door", groupId: null }
    const model = await waitForResult(app.pairing.addLock(input))

    expect(model.connection).toBe("connected")
  })

  test("no automatic connection attempt starts", async () => {
    site.addPairedLock()
    await launchWithDelayedScan()
    const connect = jest.spyOn(site.phone.gattClient, "connect")

    await advanceTime(20_000)

    expect(connect).not.toHaveBeenCalled()
  })

  test("a lock is shown as out of range only after the scan has resumed", async () => {
    const lock = site.addPairedLock()
    site.radio.setInRange(lock.serial, false)
    const app = await launchWithDelayedScan()
    expect(app.getModel(lock).connection).toBe("disconnected")

    await advanceTime(30_000)

    expect(app.getModel(lock).connection).toBe("out_of_range")
  })
})

test("a tap unlocks a lock while every scan fails", async () => {
  const lock = site.addPairedLock()
  jest.spyOn(site.phone.gattClient, "startScan").mockImplementation((_, onError) => {
    const timer = setTimeout(() => onError(new Error("Scan failed")), 0)
    return () => clearTimeout(timer)
  })
  const app = await launchStores(site.phone)

  await waitForResult(app.commands.send(app.getModel(lock), "unlock"))

  expect(lock.state).toBe("unlocked")
})
