import { waitForResult } from "test/time"
import { SCRIPTED_STATUS, ScriptedLock } from "test/transport/ScriptedLock"
import {
  expectLockError,
  measureSimulatedTimeMs,
  TransportHarness,
} from "test/transport/TransportHarness"

let harness: TransportHarness

beforeEach(() => {
  jest.useFakeTimers()
  harness = new TransportHarness()
})

afterEach(() => {
  jest.clearAllTimers()
})

function startUnlock(bleId = harness.bleId) {
  return harness.transport.command(bleId, "unlock")
}

async function connectScriptedLock() {
  const lock = new ScriptedLock()
  harness.radio.addLock(lock)
  await harness.connect(lock.credential, lock.serial)
  return { lock, bleId: harness.gattClient.getBleId(lock.serial) }
}

describe("command", () => {
  test.each([
    { command: "unlock", initialState: "locked", state: "unlocked" },
    { command: "lock", initialState: "unlocked", state: "locked" },
  ] as const)(
    "runs $command and returns its log entry",
    async ({ command, initialState, state }) => {
      harness.lock.setState(initialState)
      await harness.connect()
      const logEntry = await waitForResult(harness.transport.command(harness.bleId, command))
      expect(harness.lock.state).toBe(state)
      expect(logEntry).toMatchObject({ action: command, result: "ok", label: "Phone" })
    },
  )

  test("reports the new status before it resolves", async () => {
    await harness.connect()
    const stateOnResolution = startUnlock().then(() => harness.statuses[0]?.state)
    expect(await waitForResult(stateOnResolution)).toBe("unlocked")
  })

  test("takes one round trip on an open connection", async () => {
    await harness.connect()
    harness.packets.length = 0
    await waitForResult(startUnlock())
    expect(harness.countRoundTrips()).toBe(1)
  })

  test("takes three round trips from the subscription", async () => {
    await harness.connect()
    await waitForResult(startUnlock())
    expect(harness.countRoundTrips()).toBe(3)
  })

  test("fails with not_connected without a session", async () => {
    await expectLockError(startUnlock(), "not_connected")
  })

  test("reports a jam with its log entry and keeps the connection", async () => {
    await harness.connect()
    harness.lock.setJammed(true)
    await expectLockError(startUnlock(), "jammed", { logEntry: { result: "failed" } })
    expect(harness.disconnections).toEqual([])
  })

  test("times out 5 s after the write and disconnects", async () => {
    await harness.connect()
    harness.radio.setResponseDelay(harness.serial, 6_000)
    const command = startUnlock()
    expect(await measureSimulatedTimeMs(command)).toBe(5_000)
    await expectLockError(command, "timeout")
    expect(harness.disconnectionCodes).toEqual(["timeout"])
  })

  test("is not resent after its response is lost", async () => {
    await harness.connect()
    harness.radio.dropAfterPackets(harness.serial, "to_phone", 0)
    await expectLockError(startUnlock(), "connection_lost")
    await harness.connect()
    await jest.advanceTimersByTimeAsync(60_000)
    expect(harness.lock.motorRunCount).toBe(1)
  })

  test("moves nothing when it arrives after its deadline", async () => {
    await harness.connect()
    harness.radio.setRequestDelay(harness.serial, 3_100)
    await expectLockError(startUnlock(), "deadline_exceeded")
    expect(harness.lock.motorRunCount).toBe(0)
    expect(harness.disconnectionCodes).toEqual(["deadline_exceeded"])
  })

  test("meets its deadline after the wall clock changes", async () => {
    await harness.connect()
    jest.setSystemTime(Date.now() - 3_600_000)
    await jest.advanceTimersByTimeAsync(20_000)
    await waitForResult(startUnlock())
    expect(harness.lock.state).toBe("unlocked")
  })

  test("computes deadlineMs from the last status at the time of the write", async () => {
    const { lock, bleId } = await connectScriptedLock()
    const requests = Promise.allSettled([harness.transport.readStatus(bleId), startUnlock(bleId)])
    await jest.advanceTimersByTimeAsync(2_000)
    lock.sendMessages([
      { id: 2, result: { status: { ...SCRIPTED_STATUS, connectionElapsedMs: 700 } } },
    ])
    await waitForResult(requests)
    expect(lock.requests.at(-1)).toMatchObject({ type: "set_lock_state", deadlineMs: 3_700 })
  })

  test("is dropped unwritten after waiting 5 s in the queue", async () => {
    const { lock, bleId } = await connectScriptedLock()
    const transfer = harness.transport.sendFirmware(bleId, new Uint8Array(1), jest.fn())
    await expectLockError(startUnlock(bleId), "not_connected")
    lock.sendMessages([{ id: 2, error: "busy" }])
    await expectLockError(transfer, "busy")
    await jest.advanceTimersByTimeAsync(1_000)
    expect(lock.requests.map(({ type }) => type)).toEqual(["open_session", "start_firmware_update"])
  })
})

describe("queue", () => {
  test("writes commands before other waiting requests, in call order", async () => {
    const { transport, bleId } = harness
    await harness.connect()
    const completionOrder: string[] = []
    await waitForResult(
      Promise.all([
        transport.readStatus(bleId).then(() => completionOrder.push("status")),
        transport.readLog(bleId, 0).then(() => completionOrder.push("log")),
        transport.command(bleId, "unlock").then(() => completionOrder.push("unlock")),
        transport.command(bleId, "lock").then(() => completionOrder.push("lock")),
      ]),
    )
    expect(completionOrder).toEqual(["status", "unlock", "lock", "log"])
  })

  test("distinguishes written from unwritten requests when the connection ends", async () => {
    await harness.connect()
    const outcomes = Promise.allSettled([startUnlock(), startUnlock()])
    harness.radio.dropConnections(harness.serial)
    expect(await outcomes).toMatchObject([
      { reason: { code: "connection_lost" } },
      { reason: { code: "not_connected" } },
    ])
  })
})
