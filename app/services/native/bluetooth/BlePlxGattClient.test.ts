import { BleManager, ScanMode } from "react-native-ble-plx"

import { LOCK_SERVICE_UUID } from "core/protocol/gatt"
import {
  createNativeError,
  emitScanError,
  emitScanResult,
  emitState,
  fakeBlePlxModule as native,
  resetFakeBlePlxModule,
} from "test/native/fakeBlePlxModule"

import { BlePlxGattClient } from "./BlePlxGattClient"

jest.mock("react-native-ble-plx", () =>
  jest.requireActual("test/native/fakeBlePlxModule").loadLibrary(),
)

const DEVICE = { id: "lock-1", name: "Cached name", localName: "DLC-4F2A91C7", rssi: -60 }

let client: BlePlxGattClient

beforeEach(() => {
  jest.useFakeTimers()
  resetFakeBlePlxModule()
  client = new BlePlxGattClient()
})

afterEach(() => new BleManager().destroy())

test("creates no native client before first use, since iOS would ask for permission", () => {
  client.disconnect("lock-1")

  expect(native.createClient).not.toHaveBeenCalled()
})

describe("Bluetooth state", () => {
  test.each([
    ["PoweredOn", "on"],
    ["PoweredOff", "off"],
    ["Unauthorized", "unauthorized"],
    ["Unsupported", "unsupported"],
    ["Unknown", "unknown"],
    ["Resetting", "unknown"],
  ])("reports the current state %s as %s", async (nativeState, expectedState) => {
    const listener = jest.fn()
    native.state.mockResolvedValue(nativeState)

    client.subscribeToBluetoothState(listener)
    await jest.runAllTimersAsync()

    expect(listener.mock.calls).toEqual([[expectedState]])
  })

  test("reports changes until unsubscribed", () => {
    const listener = jest.fn()
    const unsubscribe = client.subscribeToBluetoothState(listener)

    emitState("PoweredOff")
    unsubscribe()
    emitState("PoweredOn")

    expect(listener.mock.calls).toEqual([["off"]])
  })
})

describe("scan", () => {
  test("filters by the lock service, with low latency and repeated results", () => {
    client.startScan(jest.fn(), jest.fn())

    expect(native.startDeviceScan).toHaveBeenCalledWith([LOCK_SERVICE_UUID], {
      allowDuplicates: true,
      scanMode: ScanMode.LowLatency,
    })
  })

  test("reports the advertised name rather than the cached one", () => {
    const onAdvertisement = jest.fn()
    client.startScan(onAdvertisement, jest.fn())

    emitScanResult(DEVICE)

    expect(onAdvertisement.mock.calls).toEqual([
      [{ bleId: "lock-1", localName: "DLC-4F2A91C7", rssi: -60 }],
    ])
  })

  test("reports nothing after it is stopped", () => {
    const onAdvertisement = jest.fn()
    const stopScan = client.startScan(onAdvertisement, jest.fn())

    stopScan()
    emitScanResult(DEVICE)

    expect(onAdvertisement).not.toHaveBeenCalled()
    expect(native.stopDeviceScan).toHaveBeenCalledTimes(1)
  })

  test("a second scan stops the first, which the library would leak", () => {
    const onFirstAdvertisement = jest.fn()
    client.startScan(onFirstAdvertisement, jest.fn())

    client.startScan(jest.fn(), jest.fn())
    emitScanResult(DEVICE)

    expect(onFirstAdvertisement).not.toHaveBeenCalled()
    expect(native.stopDeviceScan).toHaveBeenCalledTimes(1)
  })

  test("the stop function of an ended scan leaves a later scan running", () => {
    const onAdvertisement = jest.fn()
    const stopFirstScan = client.startScan(jest.fn(), jest.fn())
    client.startScan(onAdvertisement, jest.fn())

    stopFirstScan()
    emitScanResult(DEVICE)

    expect(onAdvertisement).toHaveBeenCalledTimes(1)
  })

  test.each([101, 102, 600, 601])(
    "error %i reaches onError once and ends the scan",
    (errorCode) => {
      const onError = jest.fn()
      client.startScan(jest.fn(), onError)

      emitScanError(errorCode)
      emitScanError(errorCode)

      expect(onError.mock.calls).toEqual([[expect.objectContaining({ errorCode })]])
    },
  )

  test("a rejected start reaches onError", async () => {
    const onError = jest.fn()
    native.startDeviceScan.mockRejectedValue(createNativeError(1))

    client.startScan(jest.fn(), onError)
    await jest.runAllTimersAsync()

    expect(onError).toHaveBeenCalledTimes(1)
  })
})
