import { systemClock } from "core/utils/Clock"
import { waitForResult } from "test/time"
import {
  expectLockError,
  measureSimulatedTimeMs,
  TransportHarness,
} from "test/transport/TransportHarness"

import { BluetoothLockTransport } from "./BluetoothLockTransport"
import { encodeCredential } from "./credentialCodec"

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

test("does not call the GattClient when constructed", () => {
  const gattClient = {
    subscribeToBluetoothState: jest.fn(),
    startScan: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  }
  new BluetoothLockTransport(gattClient, systemClock)
  expect(Object.values(gattClient).flatMap((method) => method.mock.calls)).toEqual([])
})

describe("connect", () => {
  test("writes the handshake and open_session in one packet", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    expect(harness.getPackets("to_lock")).toHaveLength(1)
  })

  test("fails with out_of_range after 10 s for an absent lock", async () => {
    const harness = new TransportHarness()
    harness.radio.setInRange(harness.serial, false)
    const attempt = harness.startConnect()
    expect(await measureSimulatedTimeMs(attempt)).toBe(10_000)
    await expectLockError(attempt, "out_of_range")
  })

  test("counts the handshake toward the connect timeout", async () => {
    const harness = new TransportHarness()
    harness.radio.setResponseDelay(harness.serial, 4_800)
    const attempt = harness.startConnect()
    expect(await measureSimulatedTimeMs(attempt)).toBe(10_000)
    await expectLockError(attempt, "out_of_range")
  })

  test("reports a drop during the handshake only through its promise", async () => {
    const harness = new TransportHarness()
    harness.radio.dropAfterPackets(harness.serial, "to_lock", 1)
    await expectLockError(harness.startConnect(), "out_of_range")
    expect(harness.disconnections).toEqual([])
  })

  test("fails with unknown_credential for a credential that the lock lacks", async () => {
    const credential = encodeCredential({
      credentialId: new Uint8Array(12),
      key: new Uint8Array(32),
    })
    await expectLockError(new TransportHarness().startConnect(credential), "unknown_credential")
  })

  test("fails with missing_credential for a malformed credential", async () => {
    await expectLockError(
      new TransportHarness().startConnect("not a credential"),
      "missing_credential",
    )
  })

  test("writes nothing to a lock with another serial", async () => {
    const harness = new TransportHarness()
    const credential = harness.lock.provisionCredential("user", "Phone")
    const options = { serial: "FFFFFFFF", credential, label: "Phone" }
    await expectLockError(harness.transport.connect(harness.bleId, options), "protocol_error")
    expect(harness.getPackets("to_lock")).toEqual([])
  })

  test("fails with bluetooth_unavailable while Bluetooth is off", async () => {
    const harness = new TransportHarness()
    harness.gattClient.setBluetoothState("off")
    await expectLockError(harness.startConnect(), "bluetooth_unavailable")
  })

  test("cancels an earlier attempt to the same lock", async () => {
    const harness = new TransportHarness()
    const firstAttempt = harness.startConnect()
    const secondAttempt = harness.startConnect()
    await expectLockError(firstAttempt, "cancelled")
    await waitForResult(secondAttempt)
    expect(harness.lock.connectionCount).toBe(1)
  })
})

describe("disconnection", () => {
  test("rejects a pending attempt with cancelled", async () => {
    const harness = new TransportHarness()
    const attempt = harness.startConnect()
    harness.transport.disconnect(harness.bleId)
    await expectLockError(attempt, "cancelled")
  })

  test("is not reported when the app caused it", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    await harness.connect()
    harness.transport.disconnect(harness.bleId)
    expect(harness.lock.connectionCount).toBe(0)
    expect(harness.disconnections).toEqual([])
  })

  test("is reported as connection_lost when the lock leaves range", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    harness.radio.setInRange(harness.serial, false)
    expect(harness.disconnectionCodes).toEqual(["connection_lost"])
  })

  test("is reported as bluetooth_unavailable when Bluetooth turns off", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    harness.gattClient.setBluetoothState("off")
    expect(harness.disconnectionCodes).toEqual(["bluetooth_unavailable"])
  })

  test("leaves no timer and no Bluetooth listener", async () => {
    const harness = new TransportHarness()
    const { transport, gattClient, bleId } = harness
    const unsubscribe = jest.fn()
    const subscribe = jest
      .spyOn(gattClient, "subscribeToBluetoothState")
      .mockReturnValue(unsubscribe)
    const idleTimerCount = jest.getTimerCount()
    await harness.connect()
    const requests = [transport.readStatus(bleId), transport.command(bleId, "unlock")]
    transport.disconnect(bleId)
    await Promise.allSettled(requests)
    expect(jest.getTimerCount()).toBe(idleTimerCount)
    expect(unsubscribe).toHaveBeenCalledTimes(subscribe.mock.calls.length)
  })
})

describe("keep-alive", () => {
  test("requests the status after 30 s without a request", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    await jest.advanceTimersByTimeAsync(29_000)
    expect(harness.statuses).toHaveLength(0)
    await jest.advanceTimersByTimeAsync(2_000)
    expect(harness.statuses).toHaveLength(1)
  })

  test("keeps an idle session open past the lock's idle timeout", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(harness.lock.connectionCount).toBe(1)
  })
})

describe("status subscribers", () => {
  test("receive a change that the phone did not request", async () => {
    const harness = new TransportHarness()
    await harness.connect()
    harness.lock.setState("unlocked")
    await jest.advanceTimersByTimeAsync(100)
    expect(harness.statuses).toEqual([harness.lock.status])
  })

  test("cannot end the connection by throwing", async () => {
    const harness = new TransportHarness()
    const { transport, bleId } = harness
    const laterListener = jest.fn()
    const unsubscribe = transport.subscribeToStatus(() => {
      unsubscribe()
      throw new Error("Subscriber failed")
    })
    transport.subscribeToStatus(laterListener)
    await harness.connect()
    const request = transport.readStatus(bleId)

    await expect(jest.advanceTimersByTimeAsync(1_000)).rejects.toThrow("Subscriber failed")

    expect((await request).state).toBe("locked")
    expect(laterListener).toHaveBeenCalledTimes(1)
    expect(harness.disconnections).toEqual([])
  })
})
