import type { ComponentType } from "react"

import type { FirmwareFiles } from "core/firmware/FirmwareFiles"
import type { CredentialStorage } from "core/storage/CredentialStorage"
import type { KeyValueStorage } from "core/storage/KeyValueStorage"
import type { LockTransport } from "core/transport/LockTransport"
import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"

/** `requestable`: the system can still show its dialog. `blocked`: only Settings can grant it. */
export type PermissionStatus = "granted" | "requestable" | "blocked"

export interface BluetoothPermission {
  /** Shows no dialog. Android never reports `blocked` here. */
  check(): Promise<PermissionStatus>
  request(): Promise<PermissionStatus>
  openAppSettings(): Promise<void>
  /** Opens the Bluetooth page on Android, and the app's page on iOS, which has no such link. */
  openBluetoothSettings(): Promise<void>
}

/** `unavailable`: the phone has no passcode or biometrics. */
export type AuthenticationResult = "success" | "cancelled" | "failed" | "locked_out" | "unavailable"

export interface DeviceAuthentication {
  isAvailable(): Promise<boolean>
  /** Shows the system prompt. Never rejects. */
  authenticate(promptTitle: string): Promise<AuthenticationResult>
}

/** `inactive` is iOS only: a system overlay or the app switcher covers the app. */
export type AppStateStatus = "active" | "inactive" | "background"

export interface AppStateSource {
  getStatus(): AppStateStatus
  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe
}

export interface IncomingUrls {
  /** Reports the launch URL, once per process, and every URL that arrives later. */
  subscribe(listener: (url: string) => void): Unsubscribe
}

export interface ShareSheet {
  /** May never settle on iOS, and never proves that the message was sent. */
  shareText(message: string): Promise<void>
  /** Resolves false if no app handles `mailtoUrl`. Never rejects: the error would hold the URL. */
  openMailDraft(mailtoUrl: string): Promise<boolean>
}

/** A temporary UTF-8 file that is written in chunks and then handed to the share sheet. */
export interface ExportFile {
  append(text: string): Promise<void>
  /** Resolves when the sheet closes, also if the user dismisses it. */
  share(): Promise<void>
}

export interface FileExport {
  /** Deletes the files of earlier exports and creates an empty one. */
  createFile(fileName: string, mimeType: string): Promise<ExportFile>
}

export interface Clipboard {
  getText(): Promise<string>
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void
}

export type HapticEffect = "selection" | "success" | "error"

export interface Haptics {
  trigger(effect: HapticEffect): void
}

export interface DeviceInformation {
  appVersion: string
  buildNumber: string
  deviceName: string
  deviceModel: string
  /** For example "iOS 18.1". */
  operatingSystem: string
  uses24HourClock: boolean
}

/** Holds only identifiers from the source code, never user data. */
export type Breadcrumb =
  { category: "screen"; name: string } | { category: "command"; action: string; result: string }

export interface CrashReporter {
  capture(error: unknown): void
  addBreadcrumb(breadcrumb: Breadcrumb): void
}

export interface SplashScreen {
  hide(): void
}

/** A form field that shows `value` and lets the user pick another day. */
export interface DatePickerProps {
  accessibilityLabel: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onChange: (date: Date) => void
}

/** Everything that differs off the phone. An entry point passes one instance to `App`. */
export interface AppServices {
  lockTransport: LockTransport
  bluetoothPermission: BluetoothPermission
  keyValueStorage: KeyValueStorage
  credentialStorage: CredentialStorage
  clock: Clock
  deviceAuthentication: DeviceAuthentication
  appState: AppStateSource
  incomingUrls: IncomingUrls
  shareSheet: ShareSheet
  fileExport: FileExport
  clipboard: Clipboard
  firmwareFiles: FirmwareFiles
  keepAwake: KeepAwake
  haptics: Haptics
  deviceInformation: DeviceInformation
  crashReporter: CrashReporter
  splashScreen: SplashScreen
  DatePicker: ComponentType<DatePickerProps>
}
