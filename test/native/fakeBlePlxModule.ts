import { DeviceEventEmitter, NativeModules } from "react-native"

type NativeMethod = jest.Mock<Promise<unknown>, unknown[]>

const createMethod = (): NativeMethod => jest.fn<Promise<unknown>, unknown[]>()

/** Stands in for `NativeModules.BlePlx`, below the library's real JavaScript. */
export const fakeBlePlxModule = {
  ScanEvent: "ScanEvent",
  ReadEvent: "ReadEvent",
  StateChangeEvent: "StateChangeEvent",
  DisconnectionEvent: "DisconnectionEvent",
  addListener: createMethod(),
  removeListeners: createMethod(),
  createClient: createMethod(),
  destroyClient: createMethod(),
  state: createMethod(),
  startDeviceScan: createMethod(),
  stopDeviceScan: createMethod(),
  isDeviceConnected: createMethod(),
  connectToDevice: createMethod(),
  cancelDeviceConnection: createMethod(),
  discoverAllServicesAndCharacteristicsForDevice: createMethod(),
  servicesForDevice: createMethod(),
  monitorCharacteristicForDevice: createMethod(),
  writeCharacteristicForDevice: createMethod(),
  cancelTransaction: createMethod(),
}

/** Native code rejects with the error's fields as JSON in the message. */
export function createNativeError(
  errorCode: number,
  androidErrorCode: number | null = null,
): Error {
  return new Error(JSON.stringify({ errorCode, androidErrorCode }))
}

export interface PendingCall {
  resolve(value?: unknown): void
  reject(error: Error): void
}

/** Leaves the next call of `method` pending until the test settles it. */
export function deferNextCall(method: NativeMethod): PendingCall {
  const call: PendingCall = { resolve: () => undefined, reject: () => undefined }
  const promise = new Promise((resolve, reject) => Object.assign(call, { resolve, reject }))
  method.mockReturnValueOnce(promise)
  return call
}

/** Restores the default behaviour: Bluetooth is on and every operation succeeds. */
export function resetFakeBlePlxModule(): void {
  const native = fakeBlePlxModule
  for (const member of Object.values(native)) {
    if (typeof member !== "string") {
      member.mockReset().mockResolvedValue(undefined)
    }
  }
  const resolveDevice = (id: unknown): Promise<unknown> => Promise.resolve({ id, mtu: 23 })
  native.state.mockResolvedValue("PoweredOn")
  native.connectToDevice.mockImplementation(resolveDevice)
  native.cancelDeviceConnection.mockImplementation(resolveDevice)
  native.discoverAllServicesAndCharacteristicsForDevice.mockImplementation(resolveDevice)
  // A monitor's promise stays pending while notifications are enabled.
  native.monitorCharacteristicForDevice.mockReturnValue(new Promise(() => undefined))
}

export function emitState(state: string): void {
  DeviceEventEmitter.emit(fakeBlePlxModule.StateChangeEvent, state)
}

export function emitScanResult(device: object): void {
  DeviceEventEmitter.emit(fakeBlePlxModule.ScanEvent, [null, device])
}

export function emitScanError(errorCode: number): void {
  DeviceEventEmitter.emit(fakeBlePlxModule.ScanEvent, [createNativeError(errorCode).message, null])
}

/** As on Android: no error, and a device that holds only its id. */
export function emitDisconnection(id: string): void {
  DeviceEventEmitter.emit(fakeBlePlxModule.DisconnectionEvent, [null, { id }])
}

export function emitNotification(id: string, base64Value: string): void {
  for (const call of fakeBlePlxModule.monitorCharacteristicForDevice.mock.calls) {
    const [deviceId, , , transactionId] = call
    if (deviceId === id) {
      const event = [null, { value: base64Value }, transactionId]
      DeviceEventEmitter.emit(fakeBlePlxModule.ReadEvent, event)
    }
  }
}

/** For `jest.mock`: the library reads its native module when it loads. */
export function loadLibrary(): unknown {
  NativeModules.BlePlx = fakeBlePlxModule
  return jest.requireActual("react-native-ble-plx")
}
