import { autorun, computed, makeObservable, observable, runInAction, when } from "mobx"

import type { LifecycleStore } from "app/models/system/LifecycleStore"
import type { AppServices, PermissionStatus } from "app/services/AppServices"
import type { BluetoothState } from "core/transport/GattClient"
import type { Unsubscribe } from "core/utils/Emitter"

export type BluetoothStatus =
  "checking" | "ready" | "off" | "permission_needed" | "permission_denied" | "unsupported"

const STATUS_BY_ADAPTER_STATE: Record<BluetoothState, BluetoothStatus> = {
  unknown: "checking",
  on: "ready",
  off: "off",
  unauthorized: "permission_denied",
  unsupported: "unsupported",
}

/** Whether the phone's Bluetooth can be used, and if not, why. */
export class BluetoothStore {
  private permission: PermissionStatus | null = null
  private adapterState: BluetoothState = "unknown"
  /** Android's `check` cannot tell a denied permission from one that was never requested. */
  private wasRequested = false

  constructor(
    private readonly services: Pick<
      AppServices,
      "bluetoothPermission" | "lockTransport" | "crashReporter"
    >,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable<this, "permission" | "adapterState" | "wasRequested">(this, {
      permission: observable,
      adapterState: observable,
      wasRequested: observable,
      status: computed,
      isReady: computed,
    })
  }

  get status(): BluetoothStatus {
    switch (this.permission) {
      case null:
        return "checking"
      case "granted":
        return STATUS_BY_ADAPTER_STATE[this.adapterState]
      case "requestable":
        return this.wasRequested ? "permission_denied" : "permission_needed"
      case "blocked":
        return "permission_denied"
    }
  }

  get isReady(): boolean {
    return this.status === "ready"
  }

  start(): Unsubscribe {
    let unsubscribeFromAdapter: Unsubscribe | undefined
    const stopChecking = autorun(() => {
      if (this.lifecycle.status === "active") {
        void this.checkPermission()
      }
    })
    // On iOS, the first use of the adapter shows the permission dialog.
    const stopWaiting = when(
      () => this.permission === "granted",
      () => {
        unsubscribeFromAdapter = this.services.lockTransport.subscribeToBluetoothState((state) => {
          runInAction(() => (this.adapterState = state))
        })
      },
    )
    return () => {
      stopChecking()
      stopWaiting()
      unsubscribeFromAdapter?.()
    }
  }

  async requestPermission(): Promise<void> {
    const permission = await this.services.bluetoothPermission.request()
    runInAction(() => {
      this.permission = permission
      this.wasRequested = true
    })
  }

  /** Opens the page of the phone's settings that can fix the current status. */
  openSettings(): Promise<void> {
    return this.status === "off"
      ? this.services.bluetoothPermission.openBluetoothSettings()
      : this.services.bluetoothPermission.openAppSettings()
  }

  private async checkPermission(): Promise<void> {
    try {
      const permission = await this.services.bluetoothPermission.check()
      runInAction(() => (this.permission = permission))
    } catch (error) {
      this.services.crashReporter.capture(error)
      // A request also returns the status, so it gives the user a way to continue.
      runInAction(() => (this.permission ??= "requestable"))
    }
  }
}
