import { millisecondsInMinute } from "date-fns/constants"
import { action, makeObservable, observable, observableRef } from "mobx"

import type { AppServices, PermissionStatus } from "app/services/AppServices"
import { GROUPS_KEY } from "core/storage/storageKeys"
import { Emitter } from "core/utils/Emitter"
import { createSimulatedPhone, type SimulatedPhone } from "dev/fakes/createSimulatedPhone"
import { FakeCredentialStorage } from "dev/fakes/FakeCredentialStorage"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"
import type { StorageOperation } from "dev/fakes/StorageFaults"
import { createPreviewServices } from "dev/preview/standIns/createPreviewServices"
import type { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import type { PreviewStorage } from "./PreviewStorage"
import { SystemDialogs } from "./SystemDialogs"

const STORAGE_NAMES = ["keyValueStorage", "credentialStorage"] as const

interface PhoneSettings {
  isBluetoothOn: boolean
  permission: PermissionStatus
  isAuthenticationEnrolled: boolean
  hasMailApp: boolean
  storageFault: StorageOperation | "none"
}

/** A simulated phone whose settings and storage are saved in the browser. */
export class PreviewPhone {
  readonly simulated: SimulatedPhone
  readonly services: AppServices
  readonly dialogs = new SystemDialogs()
  readonly sharedMessages = new Emitter<string>()
  settings: PhoneSettings
  isInBackground = false

  constructor(
    radio: SimulatedRadio,
    private readonly storage: PreviewStorage,
    readonly id: string,
    readonly name: string,
    initialPermission: PermissionStatus,
  ) {
    this.simulated = createSimulatedPhone(radio, id, {
      keyValueStorage: new FakeKeyValueStorage(storage.getEntries(`${id}.keyValueStorage`)),
      credentialStorage: new FakeCredentialStorage(storage.getEntries(`${id}.credentialStorage`)),
    })
    this.simulated.deviceInformation.deviceName = name
    for (const storageName of STORAGE_NAMES) {
      this.simulated[storageName].subscribeToAccess(({ operation, entries }) => {
        if (operation !== "read") void storage.writeEntries(`${id}.${storageName}`, entries)
      })
    }
    this.settings = {
      isBluetoothOn: true,
      permission: initialPermission,
      isAuthenticationEnrolled: false,
      hasMailApp: true,
      storageFault: "none",
      ...(JSON.parse(storage.getEntries(id).settings ?? "{}") as Partial<PhoneSettings>),
    }
    this.applySettings()
    this.services = createPreviewServices(this)
    makeObservable(this, {
      settings: observableRef,
      isInBackground: observable,
      setSettings: action,
      setInBackground: action,
    })
  }

  /** Saves the entries that were set directly, which no storage observer reports. */
  async saveStorages(): Promise<void> {
    for (const name of STORAGE_NAMES) {
      await this.storage.writeEntries(`${this.id}.${name}`, this.simulated[name].getSnapshot())
    }
  }

  setSettings(changes: Partial<PhoneSettings>): void {
    this.settings = { ...this.settings, ...changes }
    this.applySettings()
    void this.storage.writeEntries(this.id, { settings: JSON.stringify(this.settings) })
  }

  /** Leaves and re-enters the app, which reads these settings only when it returns. */
  changeSystemSettings(changes: Partial<PhoneSettings>): void {
    const { appState } = this.simulated
    const status = appState.getStatus()
    appState.setStatus("background")
    this.setSettings(changes)
    appState.setStatus(status)
  }

  setInBackground(isInBackground: boolean): void {
    this.isInBackground = isInBackground
    this.simulated.appState.setStatus(isInBackground ? "background" : "active")
  }

  /** Backdates the move to the background, so that the phone's clock is correct afterwards. */
  returnFromBackground(minuteCount: number): void {
    const { clock } = this.simulated
    this.setInBackground(false)
    clock.wallTimeOffsetMs = -minuteCount * millisecondsInMinute
    this.setInBackground(true)
    clock.wallTimeOffsetMs = 0
    this.setInBackground(false)
  }

  corruptGroups(): void {
    const corruptValue = "{"
    this.simulated.keyValueStorage.entries.set(GROUPS_KEY, corruptValue)
    void this.storage.writeEntries(`${this.id}.keyValueStorage`, { [GROUPS_KEY]: corruptValue })
  }

  private applySettings(): void {
    const { isBluetoothOn, permission, storageFault } = this.settings
    const powerState = isBluetoothOn ? "on" : "off"
    this.simulated.gattClient.setBluetoothState(
      permission === "granted" ? powerState : "unauthorized",
    )
    const { faults } = this.simulated.keyValueStorage
    faults.clear()
    if (storageFault !== "none") faults.failAll(storageFault)
  }
}
