/** Values that a lock reports. Times are milliseconds since the Unix epoch. */

export type AccessLevel = "user" | "admin"

export type LockCommand = "lock" | "unlock"

export interface LockAdvertisement {
  bleId: string
  serial: string
  rssi: number
}

export interface LockSettings {
  delayEnabled: boolean
  delaySeconds: number
  openingTimeSeconds?: number
}

export interface LockStatus {
  state: "locked" | "unlocked"
  battery: number
  relockInMs: number | null
  settings: LockSettings
  shareEpoch: number
  logSequence: number
}

export interface LockFeatures {
  delaySeconds?: { min: number; max: number }
  openingTimeSeconds?: { min: number; max: number }
  firmwareUpdate: boolean
}

export interface LockSession {
  model: string
  firmwareVersion: string
  features: LockFeatures
  status: LockStatus
}

export interface LogEntry {
  sequence: number
  at: number
  action: "lock" | "unlock" | "auto_lock" | "settings" | "firmware" | "pin_change"
  result: "ok" | "failed" | "timeout"
  label: string | null
  isTimeApproximate: boolean
}

export interface LogPage {
  /** Oldest first. */
  logEntries: LogEntry[]
  hasMore: boolean
  /** The lock has overwritten entries between `afterSequence` and the first entry. */
  hasGap: boolean
}

export interface Grant {
  grantId: string
  accessType: AccessLevel | "share"
  label: string
  lastUsedAt: number | null
  expiresAt: number | null
  issuerGrantId: string | null
  isCaller: boolean
}
