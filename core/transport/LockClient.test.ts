import { concatBytes } from "@noble/hashes/utils.js"
import fc from "fast-check"

import { encodeFrame, splitIntoPackets } from "core/protocol/frames"
import { SecureChannel } from "core/protocol/SecureChannel"
import { waitForResult } from "test/time"
import { OPEN_SESSION_RESPONSE, SCRIPTED_STATUS, ScriptedLock } from "test/transport/ScriptedLock"
import { expectLockError, TransportHarness } from "test/transport/TransportHarness"

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

function createScenario(mtu = 185) {
  const harness = new TransportHarness({ mtu })
  const lock = new ScriptedLock()
  harness.radio.addLock(lock)
  const bleId = harness.gattClient.getBleId(lock.serial)
  return { harness, lock, bleId, connect: () => harness.connect(lock.credential, lock.serial) }
}

describe("opening", () => {
  test("fails with unsupported_version whatever else a newer challenge holds", async () => {
    const { harness, lock } = createScenario()
    lock.challenge = { type: "challenge", version: 2 }
    await expectLockError(harness.startConnect(lock.credential, lock.serial), "unsupported_version")
  })

  test("refuses a plaintext response to open_session", async () => {
    const { harness, lock } = createScenario()
    lock.replies = []
    const attempt = harness.startConnect(lock.credential, lock.serial)
    await jest.advanceTimersByTimeAsync(2_000)
    const frame = new SecureChannel().createFrame(OPEN_SESSION_RESPONSE)
    harness.radio.injectPacket(lock.serial, "to_phone", frame)
    await expectLockError(attempt, "protocol_error")
  })

  test("returns the newer status when an event follows the response in one packet", async () => {
    const { harness, lock, connect } = createScenario(517)
    const event = { type: "status", status: { ...SCRIPTED_STATUS, state: "unlocked" } }
    lock.replies = [[OPEN_SESSION_RESPONSE, event]]
    expect((await connect()).status.state).toBe("unlocked")
    expect(harness.statuses).toEqual([])
  })
})

describe("in a session", () => {
  test("ignores an unknown event type", async () => {
    const { harness, lock, bleId, connect } = createScenario()
    lock.replies.push([{ type: "door_opened" }, { id: 2, result: { status: SCRIPTED_STATUS } }])
    await connect()
    expect((await waitForResult(harness.transport.readStatus(bleId))).battery).toBe(80)
  })

  test.each([
    ["another request's id", { id: 3, result: { status: SCRIPTED_STATUS } }],
    ["neither result nor error", { id: 2 }],
    ["an unknown error", { id: 2, error: "overheated" }],
    ["an out-of-range value", { id: 2, result: { status: { ...SCRIPTED_STATUS, battery: 101 } } }],
    ["an incomplete status event", { type: "status", status: { state: "unlocked" } }],
  ])("ends the connection on a message with %s", async (_name, message) => {
    const { harness, lock, bleId, connect } = createScenario()
    lock.replies.push([message])
    await connect()
    await expectLockError(harness.transport.readStatus(bleId), "connection_lost")
    expect(harness.disconnectionCodes).toEqual(["protocol_error"])
    expect(harness.statuses).toEqual([])
  })

  test("ends the connection on an invalid point in an admin handshake", async () => {
    const { harness, lock, bleId, connect } = createScenario()
    const result = { point: new Uint8Array(32), tag: new Uint8Array(32), remainingAttemptCount: 2 }
    lock.replies.push([{ id: 2, result }])
    await connect()
    await expectLockError(harness.transport.verifyAdminPin(bleId, "0000"), "protocol_error")
    expect(harness.disconnectionCodes).toEqual(["protocol_error"])
  })

  test("ends only the sender's connection on a malformed frame, at any MTU", async () => {
    const frames = fc.oneof(
      fc.constantFrom(Uint8Array.of(0, 0), Uint8Array.of(0x10, 0x01)),
      fc
        .tuple(fc.nat(2), fc.uint8Array({ size: "medium" }))
        .map(([marker, bytes]) => encodeFrame(concatBytes(Uint8Array.of(marker), bytes))),
    )
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 23, max: 517 }), frames, async (mtu, frame) => {
        jest.clearAllTimers()
        const { harness, lock, bleId, connect } = createScenario(mtu)
        await connect()
        await harness.connect()
        for (const packet of splitIntoPackets(frame, mtu)) {
          harness.radio.injectPacket(lock.serial, "to_phone", packet)
        }
        await jest.advanceTimersByTimeAsync(1_000)
        await waitForResult(harness.transport.command(harness.bleId, "unlock"))
        expect(harness.disconnections).toMatchObject([{ bleId, cause: { code: "protocol_error" } }])
        expect(harness.lock.state).toBe("unlocked")
      }),
      { seed: 1, numRuns: 25 },
    )
  }, 30_000)
})
