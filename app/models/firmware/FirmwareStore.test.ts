import { autorun } from "mobx"

import { FakeFirmwareFiles } from "dev/fakes/FakeFirmwareFiles"
import { createFirmwareFiles } from "test/builders/firmwareFiles"
import { launchAsAdmin } from "test/steps/adminSession"
import { countPackets } from "test/steps/countPackets"
import { advanceTime, waitForResult, waitUntil } from "test/time"

const DEFAULT_FILES = createFirmwareFiles()

async function launchForUpdate(files = DEFAULT_FILES, lockOptions = {}) {
  const setup = await launchAsAdmin(lockOptions, files)
  const { app, model } = setup
  return {
    ...setup,
    install: () => app.firmware.install(model, files.images[0]),
    waitForPhase: (phase) => waitUntil(() => app.firmware.current.phase === phase),
  }
}

async function getFirmwareEvents({ app, model }) {
  await advanceTime(5_000)
  const events = await app.activity.getEvents(model.id)
  return events.filter((event) => event.action === "firmware")
}

test("an update passes through each phase and installs the image", async () => {
  const { app, lock, install } = await launchForUpdate()
  const phases = new Set()
  const installation = install()
  const stopRecording = autorun(() => phases.add(app.firmware.current.phase))

  await waitForResult(installation)
  stopRecording()

  expect([...phases]).toEqual(["sending", "verifying", "restarting", "succeeded"])
  expect(lock.firmwareVersion).toBe("1.3.0")
})

test("an update is logged once", async () => {
  const setup = await launchForUpdate()

  await waitForResult(setup.install())

  expect(await getFirmwareEvents(setup)).toMatchObject([{ result: "ok", detail: "1.2.0 to 1.3.0" }])
})

test("the screen stays awake only while the update runs", async () => {
  const { site, install, waitForPhase } = await launchForUpdate()

  const installation = install()
  await waitForPhase("restarting")
  expect(site.phone.keepAwake.isEnabled).toBe(true)

  await waitForResult(installation)
  expect(site.phone.keepAwake.isEnabled).toBe(false)
})

test("a lock out of range is refused", async () => {
  const { site, lock, app, model } = await launchForUpdate()

  site.radio.setInRange(lock.serial, false)
  await advanceTime(0)

  expect(app.firmware.getRefusal(model)).toBe("not_connected")
})

test("the lock enforces the battery limit too", async () => {
  const { app, install } = await launchForUpdate(DEFAULT_FILES, { battery: 25 })

  await waitForResult(install())

  expect(app.firmware.current).toMatchObject({
    phase: "incomplete",
    error: { code: "battery_low" },
  })
})

test("a rejected image is incomplete and logged once", async () => {
  const files = createFirmwareFiles({ secretKey: new Uint8Array(32).fill(7) })
  const setup = await launchForUpdate(files)

  await waitForResult(setup.install())

  expect(setup.app.firmware.current.phase).toBe("incomplete")
  expect(await getFirmwareEvents(setup)).toMatchObject([{ result: "failed", source: "app" }])
})

test("an unreadable file is incomplete and reported as a defect", async () => {
  const { site, app, install } = await launchForUpdate(new FakeFirmwareFiles(DEFAULT_FILES.images))
  const capture = jest.spyOn(site.phone.crashReporter, "capture")

  await waitForResult(install())

  expect(app.firmware.current.phase).toBe("incomplete")
  expect(capture).toHaveBeenCalledTimes(1)
})

test("the admin session outlasts an update of more than 5 minutes", async () => {
  const files = createFirmwareFiles({ payloadByteCount: 220_000 })
  const { site, lock, app, model, install } = await launchForUpdate(files)
  site.radio.setResponseDelay(lock.serial, 4_000)
  const installation = install()

  await advanceTime(5 * 60_000 + 1_000)

  expect(app.firmware.current.phase).toBe("sending")
  expect(app.adminSessions.hasSession(model)).toBe(true)
  await waitForResult(installation)
})

describe("a lock that stays away after the commit", () => {
  test("leaves the outcome unconfirmed after 60 s", async () => {
    const { site, lock, install, waitForPhase } = await launchForUpdate()
    void install()
    await waitForPhase("restarting")

    site.radio.setInRange(lock.serial, false)

    expect(await waitForPhase("unconfirmed")).toBeCloseTo(60_000, -2)
  })

  test("resolves the outcome when it returns", async () => {
    const { site, lock, app, install, waitForPhase } = await launchForUpdate()
    void install()
    await waitForPhase("restarting")
    site.radio.setInRange(lock.serial, false)
    await waitForPhase("unconfirmed")

    site.radio.setInRange(lock.serial, true)
    await app.waitUntilConnected(lock)

    expect(app.firmware.current.phase).toBe("succeeded")
  })
})

describe.each(["to_lock", "to_phone"])("a connection drop at each packet %s", (direction) => {
  // Two write_firmware requests: a full one and the remainder.
  const files = createFirmwareFiles({ payloadByteCount: 2_800 })

  async function runInterruptedUpdate(packetIndex) {
    const { site, lock, app, model, install } = await launchForUpdate(files)
    site.radio.dropAfterPackets(lock.serial, direction, packetIndex)
    await waitForResult(install())
    const outcome = `${app.firmware.current.phase} on ${lock.firmwareVersion}`

    await app.waitUntilConnected(lock)
    if (app.firmware.findUpdate(model)) await waitForResult(install())
    const finalVersion = lock.firmwareVersion
    const nextOutcome = await waitForResult(app.admin.setDelay(model, 45))
    app.launcher.stop()
    return { packetIndex, outcome, finalVersion, nextOutcome }
  }

  const results = []
  beforeAll(async () => {
    const { site, app, install, waitForPhase } = await launchForUpdate(files)
    const packetCount = await countPackets(site, direction, () => {
      void install()
      return waitForPhase("restarting")
    })
    app.launcher.stop()
    for (let packetIndex = 0; packetIndex <= packetCount; packetIndex += 1) {
      results.push(await runInterruptedUpdate(packetIndex))
    }
  })

  test("reports the outcome that the lock's version confirms", () => {
    const outcomes = new Set(results.map(({ outcome }) => outcome))
    expect([...outcomes]).toEqual(["incomplete on 1.2.0", "succeeded on 1.3.0"])
  })

  test("leaves an update that a retry completes", () => {
    expect(results.filter(({ finalVersion }) => finalVersion !== "1.3.0")).toEqual([])
  })

  test("never locks the admin out", () => {
    expect(results.filter(({ nextOutcome }) => nextOutcome !== "confirmed")).toEqual([])
  })
})
