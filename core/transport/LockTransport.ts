import type { BluetoothState } from "core/transport/GattClient"
import type { LockError } from "core/transport/LockError"
import type {
  AccessLevel,
  Grant,
  LockAdvertisement,
  LockCommand,
  LockSession,
  LockSettings,
  LockStatus,
  LogEntry,
  LogPage,
} from "core/transport/lockTypes"
import type { Unsubscribe } from "core/utils/Emitter"

export const CONNECT_TIMEOUT_MS = 10_000
export const REQUEST_TIMEOUT_MS = 5_000

export interface ConnectOptions {
  /** The attempt fails if the lock at `bleId` reports another serial. */
  serial: string
  credential: string
  /** This phone's name in the lock's log. Truncated to the protocol's limit. */
  label: string
  /** Defaults to `CONNECT_TIMEOUT_MS`. */
  timeoutMs?: number
}

export interface WritePinOptions {
  serial: string
  pin: string
  label: string
}

export interface WritePinResult {
  credential: string
  level: AccessLevel
  session: LockSession
}

export interface ShareClaims {
  shareEpoch: number
  afterSequence: number
  expiresAt: number | null
  label: string
}

export interface ShareCredential {
  credential: string
  /** Identifies the share in `revokeShare`. Not a secret. */
  shareId: string
}

export interface StatusEvent {
  bleId: string
  status: LockStatus
}

export interface DisconnectionEvent {
  bleId: string
  cause: LockError
}

/**
 * Everything the app can ask of a lock. Failures are `LockError`s, and credentials are opaque
 * strings. A request is written once and never resent. A method that changes the lock resolves
 * with the log entry that the lock wrote for the change, if it wrote one.
 */
export interface LockTransport {
  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe
  /**
   * Reports, in arrival order, every status after the one in `LockSession`. A status inside a
   * response is reported before that request's promise resolves.
   */
  subscribeToStatus(listener: (event: StatusEvent) => void): Unsubscribe
  /** Reports the end of an open session, unless `disconnect`, `connect` or `writePin` ended it. */
  subscribeToDisconnection(listener: (event: DisconnectionEvent) => void): Unsubscribe

  /** Joins the shared scan, which runs while it has a listener and restarts itself after errors. */
  scan(listener: (advertisement: LockAdvertisement) => void): Unsubscribe
  /** Whether the scan is waiting to start, so that even a lock in range is not reported. */
  isScanDelayed(): boolean

  /** Opens a session, replacing any connection to `bleId`. The session is kept alive while idle. */
  connect(bleId: string, options: ConnectOptions): Promise<LockSession>
  /** Like `connect`, but proves a PIN of either level and obtains a new credential. */
  writePin(bleId: string, options: WritePinOptions): Promise<WritePinResult>
  /** Ends the session, or rejects the pending attempt with `cancelled`. */
  disconnect(bleId: string): void

  /**
   * Goes to the front of the connection's queue, and rejects with `cancelled` if `signal` aborts
   * before it is written. `timeout` and `deadline_exceeded` disconnect.
   */
  command(bleId: string, command: LockCommand, signal?: AbortSignal): Promise<LogEntry | null>
  readStatus(bleId: string): Promise<LockStatus>
  readLog(bleId: string, afterSequence: number): Promise<LogPage>
  revokeShare(bleId: string, shareId: string, expiresAt: number | null): Promise<LogEntry | null>

  /** Proves the admin PIN. The rights last until the connection ends. */
  verifyAdminPin(bleId: string, pin: string): Promise<void>
  hasAdminRights(bleId: string): boolean
  setSettings(bleId: string, settings: Partial<LockSettings>): Promise<LogEntry | null>
  setPin(bleId: string, level: AccessLevel, pin: string): Promise<LogEntry | null>
  listGrants(bleId: string): Promise<Grant[]>
  revokeGrant(bleId: string, grantId: string): Promise<LogEntry | null>
  /**
   * Transfers and commits `image`, then disconnects. A rejection means that the lock keeps its
   * firmware. A resolution means only that the commit was written and not refused: the next
   * session's `firmwareVersion` decides the outcome. `onProgress` reports acknowledged bytes.
   */
  sendFirmware(
    bleId: string,
    image: Uint8Array,
    onProgress: (sentByteCount: number) => void,
  ): Promise<LogEntry | null>

  /** Derives a share from a PIN credential. Needs no radio. */
  createShareCredential(credential: string, claims: ShareClaims): ShareCredential
  /** The id under which the lock stores `credential`, or its issuer for a share. Not a secret. */
  getCredentialId(credential: string): string
  /** Whether `credential` is a well-formed share credential. */
  isShareCredential(credential: string): boolean
}
