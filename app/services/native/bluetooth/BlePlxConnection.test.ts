import { Platform } from "react-native"
import { BleManager } from "react-native-ble-plx"

import { LOCK_SERVICE_UUID, REQUEST_CHARACTERISTIC_UUID } from "core/protocol/gatt"
import {
  createNativeError,
  deferNextCall,
  emitDisconnection,
  emitNotification,
  fakeBlePlxModule as native,
  resetFakeBlePlxModule,
} from "test/native/fakeBlePlxModule"

import { BlePlxGattClient } from "./BlePlxGattClient"

jest.mock("react-native-ble-plx", () =>
  jest.requireActual("test/native/fakeBlePlxModule").loadLibrary(),
)

const BLE_ID = "lock-1"
const TIMEOUT_MS = 10_000
const discover = native.discoverAllServicesAndCharacteristicsForDevice
const onDisconnect = jest.fn()
let client: BlePlxGattClient

const connect = () => client.connect(BLE_ID, TIMEOUT_MS, onDisconnect)
const flushPromises = () => jest.advanceTimersByTimeAsync(0)

/** Starts connecting. The outcome is "connected" or the error. */
async function startConnect() {
  const outcome = connect().then(
    () => "connected",
    (error: unknown) => error,
  )
  await flushPromises()
  return { outcome }
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.replaceProperty(Platform, "OS", "android")
  resetFakeBlePlxModule()
  onDisconnect.mockClear()
  client = new BlePlxGattClient()
})

afterEach(() => new BleManager().destroy())

describe("connect", () => {
  test("passes a native timeout and requests the largest MTU", async () => {
    await connect()

    expect(native.connectToDevice).toHaveBeenCalledWith(BLE_ID, {
      timeout: TIMEOUT_MS,
      requestMTU: 517,
    })
  })

  test("reads the MTU after discovery, when iOS has negotiated it", async () => {
    discover.mockResolvedValue({ id: BLE_ID, mtu: 185 })

    expect((await connect()).mtu).toBe(185)
  })

  test.each([
    ["connection", native.connectToDevice],
    ["discovery", discover],
  ])("times out and cancels a %s that never finishes", async (_, method) => {
    deferNextCall(method)
    const { outcome } = await startConnect()

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS)

    expect(await outcome).toEqual(new Error("Connection attempt timed out after 10000 ms"))
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith(BLE_ID)
  })

  test("releases the connection when discovery fails", async () => {
    discover.mockRejectedValue(createNativeError(300))

    await expect(connect()).rejects.toMatchObject({ errorCode: 300 })
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith(BLE_ID)
  })

  test("retries GATT status 133, ignoring that attempt's disconnection event", async () => {
    native.connectToDevice.mockRejectedValueOnce(createNativeError(201, 133))
    const { outcome } = await startConnect()

    emitDisconnection(BLE_ID)
    await jest.advanceTimersByTimeAsync(300)

    expect(await outcome).toBe("connected")
  })

  test.each([
    ["GATT status 133", 3, createNativeError(201, 133)],
    ["an unknown device", 1, createNativeError(204)],
  ])("%s fails after %i attempts", async (_, expectedAttemptCount, error) => {
    native.connectToDevice.mockRejectedValue(error)
    const { outcome } = await startConnect()

    await jest.runAllTimersAsync()

    expect(await outcome).toBeInstanceOf(Error)
    expect(native.connectToDevice).toHaveBeenCalledTimes(expectedAttemptCount)
  })

  test("a loss during discovery rejects instead of calling onDisconnect", async () => {
    deferNextCall(discover)
    const { outcome } = await startConnect()

    emitDisconnection(BLE_ID)

    expect(await outcome).toEqual(new Error("Connection was lost during service discovery"))
    expect(onDisconnect).not.toHaveBeenCalled()
  })

  test("waits until the previous connection to the lock is released", async () => {
    await connect()
    const cancellation = deferNextCall(native.cancelDeviceConnection)
    const { outcome } = await startConnect()
    expect(native.connectToDevice).toHaveBeenCalledTimes(1)

    emitDisconnection(BLE_ID)
    cancellation.resolve()

    expect(await outcome).toBe("connected")
  })
})

describe("disconnection", () => {
  test("calls onDisconnect once, although the monitor and the event both report it", async () => {
    const monitor = deferNextCall(native.monitorCharacteristicForDevice)
    const connection = await connect()
    connection.subscribe(jest.fn())

    monitor.reject(createNativeError(201))
    await flushPromises()
    emitDisconnection(BLE_ID)

    expect(onDisconnect).toHaveBeenCalledTimes(1)
  })

  test("ignores another lock's event", async () => {
    await connect()

    emitDisconnection("lock-2")

    expect(onDisconnect).not.toHaveBeenCalled()
  })

  test("disconnect does not call onDisconnect, despite the event and the monitor's error 2", async () => {
    const monitor = deferNextCall(native.monitorCharacteristicForDevice)
    const connection = await connect()
    connection.subscribe(jest.fn())

    client.disconnect(BLE_ID)
    emitDisconnection(BLE_ID)
    monitor.reject(createNativeError(2))
    await flushPromises()

    expect(onDisconnect).not.toHaveBeenCalled()
  })

  test.each([2, 205])(
    "a cancellation that rejects with %i does not block reconnecting",
    async (code) => {
      native.cancelDeviceConnection.mockRejectedValue(createNativeError(code))
      await connect()

      client.disconnect(BLE_ID)

      expect(await (await startConnect()).outcome).toBe("connected")
    },
  )

  test("disconnect rejects a pending attempt", async () => {
    deferNextCall(native.connectToDevice)
    const { outcome } = await startConnect()

    client.disconnect(BLE_ID)

    expect(await outcome).toEqual(new Error("Connection is closed"))
  })

  test("releases an Android attempt that started after its cancellation", async () => {
    const connectedCheck = deferNextCall(native.isDeviceConnected)
    await startConnect()
    client.disconnect(BLE_ID)
    native.cancelDeviceConnection.mockClear()

    connectedCheck.resolve(false)
    await flushPromises()

    expect(native.cancelDeviceConnection).toHaveBeenCalledTimes(1)
  })

  test("disconnect passes no unknown id to native code, where Android would throw", () => {
    client.disconnect("")

    expect(native.cancelDeviceConnection).not.toHaveBeenCalled()
  })
})

describe("packets", () => {
  test("delivers only this lock's notifications, as bytes", async () => {
    const onPacket = jest.fn()
    const connection = await connect()
    const otherConnection = await client.connect("lock-2", TIMEOUT_MS, jest.fn())
    connection.subscribe(onPacket)
    otherConnection.subscribe(jest.fn())

    emitNotification(BLE_ID, "AP8Q")
    emitNotification("lock-2", "AQ==")

    expect(onPacket.mock.calls).toEqual([[Uint8Array.of(0, 255, 16)]])
  })

  test("delivers no notification after disconnect", async () => {
    const onPacket = jest.fn()
    const connection = await connect()
    connection.subscribe(onPacket)

    client.disconnect(BLE_ID)
    emitNotification(BLE_ID, "AQ==")

    expect(onPacket).not.toHaveBeenCalled()
  })

  test("writes to the request characteristic without response", async () => {
    const connection = await connect()

    await connection.write(Uint8Array.of(0, 255, 16))

    const expectedArguments = [
      BLE_ID,
      LOCK_SERVICE_UUID,
      REQUEST_CHARACTERISTIC_UUID,
      "AP8Q",
      false,
    ]
    expect(native.writeCharacteristicForDevice).toHaveBeenCalledWith(
      ...expectedArguments,
      expect.any(String),
    )
  })

  test("a loss rejects a write that iOS would leave pending", async () => {
    const connection = await connect()
    deferNextCall(native.writeCharacteristicForDevice)
    const write = connection.write(Uint8Array.of(1))

    emitDisconnection(BLE_ID)

    await expect(write).rejects.toThrow("Connection was lost")
  })

  test("a closed connection cannot write into its successor", async () => {
    const closedConnection = await connect()
    await connect()

    await expect(closedConnection.write(Uint8Array.of(1))).rejects.toThrow("Connection is closed")
    expect(native.writeCharacteristicForDevice).not.toHaveBeenCalled()
  })
})
