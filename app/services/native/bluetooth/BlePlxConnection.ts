import { fromBase64, toBase64 } from "@exodus/bytes/base64.js"
import noop from "lodash/noop"
import {
  BleAndroidErrorCode,
  BleError,
  type BleManager,
  type Subscription,
} from "react-native-ble-plx"

import {
  LOCK_SERVICE_UUID,
  REQUEST_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
} from "core/protocol/gatt"
import type { GattConnection } from "core/transport/GattClient"
import { Emitter } from "core/utils/Emitter"

const MIN_MTU = 23
/** Android stays at MIN_MTU unless asked. iOS ignores the request and negotiates by itself. */
const REQUESTED_MTU = 517
const MAX_CONNECT_ATTEMPT_COUNT = 3
const CONNECT_RETRY_DELAY_MS = 300

/** Android's GATT status 133, which a second attempt usually clears. */
function isTransientGattError(error: unknown): boolean {
  return error instanceof BleError && error.androidErrorCode === BleAndroidErrorCode.Error
}

/** One connection to one lock, from its first attempt to its end. It is never reopened. */
export class BlePlxConnection implements GattConnection {
  mtu = MIN_MTU
  private state: "connecting" | "discovering" | "open" | "closed" = "connecting"
  private readonly subscriptions: Subscription[] = []
  private readonly closeErrors = new Emitter<Error>()
  private nativeAttempt: Promise<unknown> | undefined
  private cleanup: Promise<void> | undefined

  constructor(
    private readonly manager: BleManager,
    private readonly bleId: string,
    private readonly onDisconnect: () => void,
  ) {}

  /**
   * `timeoutMs` also covers discovery, which the library's own timeout does not. The attempt waits
   * for `previousCleanup`, because a late cancellation of the same `bleId` would end it.
   */
  async open(timeoutMs: number, previousCleanup?: Promise<void>): Promise<void> {
    const timer = setTimeout(() => {
      void this.close(new Error(`Connection attempt timed out after ${timeoutMs} ms`))
    }, timeoutMs)
    this.subscriptions.push(this.manager.onDeviceDisconnected(this.bleId, () => this.handleLoss()))

    try {
      await this.runUnlessClosed(async () => previousCleanup)
      await this.connectWithRetries(timeoutMs)
      this.setState("discovering")
      const device = await this.runUnlessClosed(() =>
        this.manager.discoverAllServicesAndCharacteristicsForDevice(this.bleId),
      )
      // iOS finishes negotiating the MTU only after it reports the connection.
      this.mtu = device.mtu
      this.setState("open")
    } catch (error) {
      void this.close()
      throw error
    } finally {
      clearTimeout(timer)
    }
  }

  subscribe(onPacket: (packet: Uint8Array) => void): void {
    if (this.state === "closed") {
      return
    }
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.bleId,
      LOCK_SERVICE_UUID,
      RESPONSE_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        if (error) {
          this.handleLoss()
        } else if (characteristic?.value && this.state === "open") {
          onPacket(fromBase64(characteristic.value))
        }
      },
    )
    this.subscriptions.push(subscription)
  }

  async write(packet: Uint8Array): Promise<void> {
    await this.runUnlessClosed(() =>
      this.manager.writeCharacteristicWithoutResponseForDevice(
        this.bleId,
        LOCK_SERVICE_UUID,
        REQUEST_CHARACTERISTIC_UUID,
        toBase64(packet),
      ),
    )
  }

  /** Rejects pending operations with `error`. Resolves when the native connection is released. */
  close(error = new Error("Connection is closed")): Promise<void> {
    if (!this.cleanup) {
      const wasConnecting = this.state === "connecting"
      this.state = "closed"
      for (const subscription of this.subscriptions) {
        subscription.remove()
      }
      this.cleanup = this.releaseNativeConnection(wasConnecting)
      this.closeErrors.emit(error)
    }
    return this.cleanup
  }

  private async connectWithRetries(timeoutMs: number, attemptCount = 1): Promise<void> {
    try {
      await this.runUnlessClosed(() => {
        const options = { timeout: timeoutMs, requestMTU: REQUESTED_MTU }
        this.nativeAttempt = this.manager.connectToDevice(this.bleId, options)
        return this.nativeAttempt
      })
    } catch (error) {
      if (!isTransientGattError(error) || attemptCount === MAX_CONNECT_ATTEMPT_COUNT) {
        throw error
      }
      await this.runUnlessClosed(
        () => new Promise<void>((resolve) => setTimeout(resolve, CONNECT_RETRY_DELAY_MS)),
      )
      await this.connectWithRetries(timeoutMs, attemptCount + 1)
    }
  }

  /** While connecting, a disconnection event belongs to an earlier attempt or connection. */
  private handleLoss(): void {
    if (this.state === "discovering") {
      void this.close(new Error("Connection was lost during service discovery"))
    } else if (this.state === "open") {
      void this.close(new Error("Connection was lost"))
      this.onDisconnect()
    }
  }

  private async releaseNativeConnection(wasConnecting: boolean): Promise<void> {
    if (!this.nativeAttempt) {
      return
    }
    // It rejects when there is nothing to cancel, and on iOS also after cancelling an attempt.
    const cancel = (): Promise<unknown> =>
      this.manager.cancelDeviceConnection(this.bleId).catch(noop)
    await cancel()
    if (wasConnecting) {
      // On Android the native attempt starts asynchronously, so it can miss the first cancellation.
      await this.nativeAttempt.then(cancel, noop)
    }
  }

  /** Native operations have no timeout on iOS, so closing the connection has to reject them. */
  private runUnlessClosed<Result>(operation: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.assertNotClosed()
      const unsubscribe = this.closeErrors.subscribe(reject)
      void operation().then(resolve, reject).finally(unsubscribe)
    })
  }

  private setState(state: "discovering" | "open"): void {
    this.assertNotClosed()
    this.state = state
  }

  private assertNotClosed(): void {
    if (this.state === "closed") {
      throw new Error("Connection is closed")
    }
  }
}
