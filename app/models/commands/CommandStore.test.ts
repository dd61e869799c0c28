import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

let site, lock, app, model

beforeEach(async () => {
  site = new TestSite()
  lock = site.addPairedLock()
  app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  model = app.getModel(lock)
})

async function leaveRange() {
  site.radio.setInRange(lock.serial, false)
  await advanceTime(100)
}

test("the state changes only when the lock has reported it", async () => {
  const outcome = app.commands.send(model, "unlock")
  await advanceTime(200)
  expect(model.record.state).toBe("locked")

  await waitForResult(outcome)
  expect(model.record.state).toBe("unlocked")
})

test("the second tap of a double tap does not reverse a finished command", async () => {
  await waitForResult(app.commands.send(model, "unlock"))

  await waitForResult(app.commands.send(model, "lock"))

  expect(lock.state).toBe("unlocked")
})

test("a command connects first if the lock returns within 10 seconds", async () => {
  await leaveRange()
  const outcome = app.commands.send(model, "unlock")
  await advanceTime(7_000)

  site.radio.setInRange(lock.serial, true)

  expect(await waitForResult(outcome)).toEqual({ result: "ok" })
})

test("a command to an absent lock is logged as a timeout after 10 seconds", async () => {
  await leaveRange()

  void app.commands.send(model, "unlock")
  await advanceTime(10_250)

  expect(await app.activity.getEvents(model.id)).toMatchObject([{ result: "timeout" }])
})

test("an unanswered command is logged as a timeout after 5 seconds", async () => {
  site.radio.setRequestDelay(lock.serial, 20_000)

  void app.commands.send(model, "unlock")
  await advanceTime(5_000)

  expect(await app.activity.getEvents(model.id)).toMatchObject([{ result: "timeout" }])
})

test("going to the background cancels a command that is waiting for its connection", async () => {
  await leaveRange()
  const outcome = app.commands.send(model, "unlock")

  site.phone.appState.setStatus("background")

  expect(await waitForResult(outcome)).toEqual({ result: "cancelled" })
})

test("a command in flight finishes in the background", async () => {
  const outcome = app.commands.send(model, "unlock")
  await advanceTime(100)

  site.phone.appState.setStatus("background")

  expect(await waitForResult(outcome)).toEqual({ result: "ok" })
})

test("a command is disabled while Bluetooth is off", () => {
  site.phone.gattClient.setBluetoothState("off")

  expect(app.commands.canSend(model)).toBe(false)
})

test("a failure stays until it is dismissed", async () => {
  lock.setJammed(true)
  await waitForResult(app.commands.send(model, "unlock"))
  await advanceTime(60_000)
  expect(app.commands.getFailure(model)).toMatchObject({ reason: "jammed" })

  app.commands.dismissFailure(model)
  expect(app.commands.getFailure(model)).toBeUndefined()
})

test("a command leaves a breadcrumb with its result and no user data", async () => {
  await waitForResult(app.commands.send(model, "unlock"))

  expect(site.phone.crashReporter.breadcrumbs).toEqual([
    { category: "command", action: "unlock", result: "ok" },
  ])
})

test("a command that waits for a connection is written before the log is read", async () => {
  site.radio.dropConnections(lock.serial)
  lock.appendLogEntries([{ at: Date.now(), action: "lock" }])
  const commandSpy = jest.spyOn(site.phone.lockTransport, "command")
  const readLogSpy = jest.spyOn(site.phone.lockTransport, "readLog")

  await waitForResult(app.commands.send(model, "unlock"))

  expect(commandSpy.mock.invocationCallOrder[0]).toBeLessThan(
    readLogSpy.mock.invocationCallOrder[0],
  )
})

test("a command queued behind another request is cancelled by the background", async () => {
  site.radio.setResponseDelay(lock.serial, 2_000)
  void site.phone.lockTransport.readStatus(model.link.bleId)
  const outcome = app.commands.send(model, "unlock")
  await advanceTime(100)

  site.phone.appState.setStatus("background")
  site.phone.appState.setStatus("active")

  expect(await waitForResult(outcome)).toEqual({ result: "cancelled" })
  expect(lock.motorRunCount).toBe(0)
})

test("a keychain read failure fails the tap and leaves the next tap working", async () => {
  app.launcher.stop()
  site.phone.credentialStorage.faults.failAll("read")
  app = await launchStores(site.phone)
  model = app.getModel(lock)
  const firstOutcome = await waitForResult(app.commands.send(model, "unlock"))
  site.phone.credentialStorage.faults.clear()
  await advanceTime(1_000)

  const secondOutcome = await waitForResult(app.commands.send(model, "unlock"))

  expect([firstOutcome.result, secondOutcome.result]).toEqual(["failed", "ok"])
})

test("a failure clears when the lock later reports the requested state", async () => {
  await leaveRange()
  await waitForResult(app.commands.send(model, "unlock"))
  lock.setState("unlocked")

  site.radio.setInRange(lock.serial, true)
  await app.waitUntilConnected(lock)

  expect(app.commands.getFailure(model)).toBeUndefined()
})

test("the failure of a repeated unlock stays although the lock is unlocked", async () => {
  lock.setState("unlocked")
  await advanceTime(100)
  await leaveRange()

  await waitForResult(app.commands.send(model, "unlock"))

  expect(app.commands.getFailure(model)).toMatchObject({ reason: "out_of_range" })
})
