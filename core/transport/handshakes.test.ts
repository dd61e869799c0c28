import { toHex } from "@exodus/bytes/hex.js"
import { utf8ToBytes } from "@noble/hashes/utils.js"

import { waitForResult } from "test/time"
import { expectLockError, LOCK_OPTIONS, TransportHarness } from "test/transport/TransportHarness"

const { userPin, adminPin } = LOCK_OPTIONS
const WRONG_PIN = "0000"

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

async function failPinAttempts(harness: TransportHarness, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expectLockError(harness.startWritePin(WRONG_PIN), "pin_rejected")
  }
}

describe("writePin", () => {
  test.each([
    { level: "user", pin: userPin },
    { level: "admin", pin: adminPin },
  ])("opens a session at level $level with that level's PIN", async ({ level, pin }) => {
    const harness = new TransportHarness()
    expect(await waitForResult(harness.startWritePin(pin))).toMatchObject({
      level,
      session: { model: "DLC-200", firmwareVersion: "1.2.0", status: harness.lock.status },
    })
  })

  test("returns a credential that opens a later session", async () => {
    const harness = new TransportHarness()
    const { credential } = await waitForResult(harness.startWritePin(userPin))
    expect((await harness.connect(credential)).status.battery).toBe(87)
  })

  test("adds and unlocks a lock at MTU 23", async () => {
    const harness = new TransportHarness({ mtu: 23 })
    await waitForResult(harness.startWritePin(adminPin))
    await waitForResult(harness.transport.command(harness.bleId, "unlock"))
    expect(harness.lock.state).toBe("unlocked")
  })

  test("truncates a long label", async () => {
    const harness = new TransportHarness()
    await waitForResult(harness.startWritePin(userPin, "🔑".repeat(20)))
    const logEntry = await waitForResult(harness.transport.command(harness.bleId, "unlock"))
    expect(logEntry?.label).toBe("🔑".repeat(16))
  })

  test("rejects a wrong PIN and disconnects", async () => {
    const harness = new TransportHarness()
    await expectLockError(harness.startWritePin(WRONG_PIN), "pin_rejected", {
      retryAfterMs: undefined,
    })
    expect(harness.lock.connectionCount).toBe(0)
  })

  test("reports the block that the third wrong PIN starts", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 2)
    await expectLockError(harness.startWritePin(WRONG_PIN), "pin_rejected", {
      retryAfterMs: 60_000,
    })
  })

  test("reports throttled for the correct PIN during a block", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 3)
    await expectLockError(harness.startWritePin(userPin), "throttled", {
      retryAfterMs: expect.any(Number),
    })
  })

  test("accepts the correct PIN after a block", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 3)
    await jest.advanceTimersByTimeAsync(60_000)
    expect((await waitForResult(harness.startWritePin(userPin))).level).toBe("user")
  })

  test("reports no delay while only the admin level is blocked", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 2)
    await waitForResult(harness.startWritePin(userPin))
    await expectLockError(harness.startWritePin(WRONG_PIN), "pin_rejected", {
      retryAfterMs: undefined,
    })
  })

  test("reports throttled when one level was not checked", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 2)
    await waitForResult(harness.startWritePin(userPin))
    await failPinAttempts(harness, 1)
    await expectLockError(harness.startWritePin(adminPin), "throttled")
  })

  test("names the rejected level and the blocked level when only one was checked", async () => {
    const harness = new TransportHarness()
    await failPinAttempts(harness, 2)
    await waitForResult(harness.startWritePin(userPin))
    await failPinAttempts(harness, 1)
    await expectLockError(harness.startWritePin(WRONG_PIN), "throttled", {
      rejectedLevel: "user",
      blockedLevel: "admin",
    })
  })
})

describe("verifyAdminPin", () => {
  test("is required even after adding the lock with the admin PIN", async () => {
    const harness = new TransportHarness()
    const { transport, bleId } = harness
    await waitForResult(harness.startWritePin(adminPin))
    expect(transport.hasAdminRights(bleId)).toBe(false)
    await expectLockError(transport.listGrants(bleId), "forbidden")
  })

  test("grants rights that end with the connection", async () => {
    const harness = new TransportHarness()
    await harness.connectAsAdmin()
    expect(harness.transport.hasAdminRights(harness.bleId)).toBe(true)
    await harness.connect()
    expect(harness.transport.hasAdminRights(harness.bleId)).toBe(false)
  })

  test("rejects a wrong PIN and keeps the session", async () => {
    const harness = new TransportHarness()
    const { transport, bleId } = harness
    await harness.connect()
    await expectLockError(transport.verifyAdminPin(bleId, userPin), "pin_rejected", {
      remainingAttemptCount: 2,
    })
    expect((await waitForResult(transport.readStatus(bleId))).state).toBe("locked")
  })

  test("reports the block after three wrong PINs", async () => {
    const harness = new TransportHarness()
    const verifyPin = (pin: string) => harness.transport.verifyAdminPin(harness.bleId, pin)
    await harness.connect()
    await expectLockError(verifyPin(WRONG_PIN), "pin_rejected")
    await expectLockError(verifyPin(WRONG_PIN), "pin_rejected")
    await expectLockError(verifyPin(WRONG_PIN), "pin_rejected", { retryAfterMs: 60_000 })
    await expectLockError(verifyPin(adminPin), "throttled", { retryAfterMs: expect.any(Number) })
  })

  test("keeps the session through overlapping verifications and requests", async () => {
    const harness = new TransportHarness()
    const { transport, bleId } = harness
    await harness.connect()
    await waitForResult(
      Promise.all([
        transport.verifyAdminPin(bleId, adminPin),
        transport.verifyAdminPin(bleId, adminPin),
        transport.command(bleId, "unlock"),
        transport.readStatus(bleId),
        transport.readStatus(bleId),
      ]),
    )
    expect(await waitForResult(transport.listGrants(bleId))).toHaveLength(1)
  })
})

test("puts no PIN in any packet", async () => {
  const harness = new TransportHarness()
  const { transport, bleId } = harness
  const newPin = "97531864"
  await waitForResult(harness.startWritePin(userPin))
  await waitForResult(transport.verifyAdminPin(bleId, adminPin))
  await waitForResult(transport.setPin(bleId, "user", newPin))
  const traffic = toHex(harness.getByteStream("to_lock")) + toHex(harness.getByteStream("to_phone"))
  for (const pin of [userPin, adminPin, newPin]) {
    expect(traffic).not.toContain(toHex(utf8ToBytes(pin)))
  }
})

test("moves nothing when a recorded session is replayed", async () => {
  const harness = new TransportHarness()
  const { transport, gattClient, bleId, lock } = harness
  await harness.connect()
  await waitForResult(transport.command(bleId, "unlock"))
  const recordedPackets = harness.getPackets("to_lock")
  await waitForResult(transport.command(bleId, "lock"))
  transport.disconnect(bleId)

  const connection = await waitForResult(gattClient.connect(bleId, 10_000, jest.fn()))
  await waitForResult(new Promise((resolve) => connection.subscribe(resolve)))
  await Promise.all(recordedPackets.map((packet) => connection.write(packet)))
  await jest.advanceTimersByTimeAsync(5_000)

  expect(lock.state).toBe("locked")
  expect(lock.motorRunCount).toBe(2)
})
