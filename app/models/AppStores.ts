import type { ActivityStore } from "./activity/ActivityStore"
import type { AdminSessionStore } from "./admin/AdminSessionStore"
import type { AdminStore } from "./admin/AdminStore"
import type { AppLockStore } from "./appLock/AppLockStore"
import type { CommandStore } from "./commands/CommandStore"
import type { QuickActionStore } from "./commands/QuickActionStore"
import type { BluetoothStore } from "./connections/BluetoothStore"
import type { ConnectionPool } from "./connections/ConnectionPool"
import type { ScanStore } from "./connections/ScanStore"
import type { SessionStore } from "./connections/SessionStore"
import type { SyncStore } from "./connections/SyncStore"
import type { FirmwareStore } from "./firmware/FirmwareStore"
import type { GroupStore } from "./groups/GroupStore"
import type { CredentialStore } from "./locks/CredentialStore"
import type { LockStore } from "./locks/LockStore"
import type { PairingStore } from "./locks/PairingStore"
import type { SettingsStore } from "./settings/SettingsStore"
import type { IssuedShareStore } from "./sharing/IssuedShareStore"
import type { ShareImportStore } from "./sharing/ShareImportStore"
import type { ShareIssuer } from "./sharing/ShareIssuer"
import type { LifecycleStore } from "./system/LifecycleStore"
import type { StorageStore } from "./system/StorageStore"
import type { TimeStore } from "./system/TimeStore"

export interface AppStores {
  activity: ActivityStore
  admin: AdminStore
  adminSessions: AdminSessionStore
  appLock: AppLockStore
  bluetooth: BluetoothStore
  commands: CommandStore
  credentials: CredentialStore
  firmware: FirmwareStore
  groups: GroupStore
  issuedShares: IssuedShareStore
  lifecycle: LifecycleStore
  locks: LockStore
  pairing: PairingStore
  pool: ConnectionPool
  quickActions: QuickActionStore
  scan: ScanStore
  sessions: SessionStore
  settings: SettingsStore
  shareImport: ShareImportStore
  shareIssuer: ShareIssuer
  storage: StorageStore
  sync: SyncStore
  time: TimeStore
}
