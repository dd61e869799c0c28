import { seedLock } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { launchAsAdmin } from "test/steps/adminSession"
import { countPackets } from "test/steps/countPackets"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

const WRONG_PIN = "999999"
const NEW_PIN = "004711"

async function launchWithoutSession() {
  const site = new TestSite()
  const lock = site.addPairedLock()
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  const model = app.getModel(lock)
  const signIn = (pin) => waitForResult(app.admin.signIn(model, pin).catch((error) => error))
  return { site, lock, app, model, signIn }
}

async function reconnect({ site, lock, app }) {
  site.radio.dropConnections(lock.serial)
  await app.waitUntilConnected(lock)
}

describe("signing in", () => {
  test("a wrong PIN reports the attempts left and opens no session", async () => {
    const { app, model, signIn } = await launchWithoutSession()

    const error = await signIn(WRONG_PIN)

    expect(error).toMatchObject({ code: "pin_rejected", details: { remainingAttemptCount: 2 } })
    expect(app.adminSessions.hasSession(model)).toBe(false)
  })

  test("the block continues after a restart", async () => {
    const { site, lock, app, signIn } = await launchWithoutSession()
    for (let attempt = 0; attempt < 3; attempt += 1) await signIn(WRONG_PIN)
    await advanceTime(20_000)

    app.launcher.stop()
    const restartedApp = await launchStores(site.phone)

    expect(restartedApp.admin.getBlockedSeconds(restartedApp.getModel(lock))).toBe(40)
  })

  test("failed connections do not count as wrong PINs", async () => {
    const { site, lock, signIn } = await launchWithoutSession()
    site.radio.setInRange(lock.serial, false)
    for (let attempt = 0; attempt < 3; attempt += 1) await signIn(WRONG_PIN)
    site.radio.setInRange(lock.serial, true)

    const error = await signIn(WRONG_PIN)

    expect(error.details.remainingAttemptCount).toBe(2)
  })
})

describe("on a new connection", () => {
  test("the PIN exchange is not repeated without an action", async () => {
    const setup = await launchAsAdmin()

    await reconnect(setup)
    await advanceTime(60_000)

    expect(setup.site.phone.lockTransport.hasAdminRights(setup.model.link.bleId)).toBe(false)
  })

  test("an action repeats the PIN exchange without asking for the PIN", async () => {
    const setup = await launchAsAdmin()
    await reconnect(setup)

    await waitForResult(setup.app.admin.setDelay(setup.model, 45))

    expect(setup.lock.status.settings).toMatchObject({ delayEnabled: true, delaySeconds: 45 })
  })

  test("a PIN that another phone has changed ends the session", async () => {
    const { site, lock, app, model } = await launchAsAdmin()
    const otherPhone = site.addPhone("van")
    seedLock(otherPhone, lock, { name: "Door" })
    const otherApp = await launchStores(otherPhone)
    await waitForResult(otherApp.admin.signIn(otherApp.getModel(lock), lock.pins.admin))
    await waitForResult(otherApp.admin.changePin(otherApp.getModel(lock), "admin", NEW_PIN))
    await waitUntil(() => model.connection !== "connected")

    const change = waitForResult(app.admin.setDelay(model, 45))

    await expect(change).rejects.toMatchObject({ code: "pin_rejected" })
    expect(app.adminSessions.hasSession(model)).toBe(false)
    expect(app.adminSessions.getPinInvalidation(model)).toBe("rejected")
  })
})

test("an unanswered setting keeps the value that the lock last reported", async () => {
  const { site, lock, app, model } = await launchAsAdmin()
  site.radio.dropAfterPackets(lock.serial, "to_phone", 0)

  const outcome = await waitForResult(app.admin.setOpeningTime(model, 12))

  expect(outcome).toBe("unconfirmed")
  expect(model.record.openingTimeSeconds).toBe(5)
})

describe("changing a PIN", () => {
  test("the lock refuses the other level's PIN", async () => {
    const { lock, app, model } = await launchAsAdmin()

    const change = waitForResult(app.admin.changePin(model, "user", lock.pins.admin))

    await expect(change).rejects.toMatchObject({ code: "pin_conflict" })
  })

  test("the session continues with the new admin PIN", async () => {
    const setup = await launchAsAdmin()
    await waitForResult(setup.app.admin.changePin(setup.model, "admin", NEW_PIN))
    await reconnect(setup)

    const outcome = await waitForResult(setup.app.admin.setDelay(setup.model, 45))

    expect(outcome).toBe("confirmed")
  })

  test("an unanswered admin PIN change ends the session", async () => {
    const { site, lock, app, model } = await launchAsAdmin()
    site.radio.dropAfterPackets(lock.serial, "to_phone", 0)

    await waitForResult(app.admin.changePin(model, "admin", NEW_PIN))

    expect(app.adminSessions.hasSession(model)).toBe(false)
  })
})

describe.each([
  ["user", "to_lock"],
  ["user", "to_phone"],
  ["admin", "to_lock"],
  ["admin", "to_phone"],
])("a connection drop during a change of the %s PIN, at each packet %s,", (level, direction) => {
  /** The connection is new, so that the change includes the PIN exchange. */
  async function launchForChange() {
    const setup = await launchAsAdmin()
    await reconnect(setup)
    const changePin = () =>
      waitForResult(setup.app.admin.changePin(setup.model, level, NEW_PIN).catch(() => "failed"))
    return { ...setup, changePin }
  }

  async function runInterruptedChange(packetIndex) {
    const { site, lock, app, model, changePin } = await launchForChange()
    const oldAdminPin = lock.pins.admin
    site.radio.dropAfterPackets(lock.serial, direction, packetIndex)
    const outcome = await changePin()
    const isChanged = lock.pins[level] === NEW_PIN

    // As the screen advises: the new PIN first, then the old one.
    await reconnect({ site, lock, app })
    const signIn = app.admin
      .signIn(model, level === "admin" ? NEW_PIN : oldAdminPin)
      .catch(() => app.admin.signIn(model, oldAdminPin))
    const nextOutcome = await waitForResult(signIn.then(() => app.admin.setDelay(model, 45)))
    app.launcher.stop()
    return { packetIndex, outcome, isChanged, nextOutcome }
  }

  const results = []
  beforeAll(async () => {
    const { site, app, changePin } = await launchForChange()
    const packetCount = await countPackets(site, direction, changePin)
    app.launcher.stop()
    for (let packetIndex = 0; packetIndex <= packetCount; packetIndex += 1) {
      results.push(await runInterruptedChange(packetIndex))
    }
  })

  test("covers a failed and an unanswered change", () => {
    const outcomes = results.map(({ outcome }) => outcome)
    expect(outcomes).toEqual(expect.arrayContaining(["failed", "unconfirmed"]))
  })

  test("never reports a wrong outcome", () => {
    const wrongResults = results.filter(
      ({ outcome, isChanged }) => outcome === (isChanged ? "failed" : "confirmed"),
    )
    expect(wrongResults).toEqual([])
  })

  test("never locks the admin out", () => {
    expect(results.filter(({ nextOutcome }) => nextOutcome !== "confirmed")).toEqual([])
  })
})
