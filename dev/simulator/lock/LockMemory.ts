import type { AccessLevel, LockSettings, LockStatus, LogEntry } from "core/transport/lockTypes"

/** Ids and keys are hex strings, so that the memory is JSON-serializable. */
export interface CredentialRecord {
  credentialId: string
  key: string
  grantId: string
  level: AccessLevel
  label: string
  lastUsedAt: number | null
}

export interface ShareRecord {
  issuerId: string
  shareId: string
  grantId: string
  label: string
  expiresAt: number | null
  lastUsedAt: number | null
  isRevoked: boolean
}

/** `user` and `admin` count `start_pin_handshake`, and `session` counts `start_admin_handshake`. */
export type AttemptCounter = AccessLevel | "session"

/** Everything that survives a power loss. */
export interface LockMemory {
  state: LockStatus["state"]
  battery: number
  isJammed: boolean
  firmwareVersion: string
  settings: LockSettings
  pins: Record<AccessLevel, string>
  attemptCounts: Record<AttemptCounter, number>
  shareEpoch: number
  credentials: CredentialRecord[]
  shares: ShareRecord[]
  logEntries: LogEntry[]
}
