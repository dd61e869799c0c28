import type { AppServices } from "app/services/AppServices"
import { CredentialRepository } from "core/storage/CredentialRepository"
import { Database } from "core/storage/Database"

import { ActivityStore } from "./activity/ActivityStore"
import { AdminSessionStore } from "./admin/AdminSessionStore"
import { AdminStore } from "./admin/AdminStore"
import { AppLockStore } from "./appLock/AppLockStore"
import type { AppStores } from "./AppStores"
import { CommandSender } from "./commands/CommandSender"
import { CommandStore } from "./commands/CommandStore"
import { QuickActionStore } from "./commands/QuickActionStore"
import { BluetoothStore } from "./connections/BluetoothStore"
import { ConnectionPool } from "./connections/ConnectionPool"
import { ScanStore } from "./connections/ScanStore"
import { SessionStore } from "./connections/SessionStore"
import { SyncStore } from "./connections/SyncStore"
import { FirmwareStore } from "./firmware/FirmwareStore"
import { GroupStore } from "./groups/GroupStore"
import { CredentialStore } from "./locks/CredentialStore"
import { LockStore } from "./locks/LockStore"
import { PairingStore } from "./locks/PairingStore"
import { SettingsStore } from "./settings/SettingsStore"
import { IssuedShareStore } from "./sharing/IssuedShareStore"
import { ShareImportStore } from "./sharing/ShareImportStore"
import { ShareIssuer } from "./sharing/ShareIssuer"
import { LifecycleStore } from "./system/LifecycleStore"
import { StorageStore } from "./system/StorageStore"
import { TimeStore } from "./system/TimeStore"

/** Wires the stores together. Nothing is read or started until `Launcher.start`. */
export function createAppStores(services: AppServices): AppStores {
  const { clock, haptics, lockTransport: transport } = services
  const database = new Database(services.keyValueStorage)
  const keychain = new CredentialRepository(services.credentialStorage)

  const time = new TimeStore(clock)
  const lifecycle = new LifecycleStore(services.appState, clock)
  const storage = new StorageStore(database, clock)
  const settings = new SettingsStore(database, services.deviceInformation.deviceName)
  const appLock = new AppLockStore(services.deviceAuthentication, settings, lifecycle)
  const bluetooth = new BluetoothStore(services, lifecycle)
  const scan = new ScanStore(transport, clock, bluetooth, lifecycle)

  const locks = new LockStore(database, keychain, storage, { bluetooth, scan, settings, time })
  const credentials = new CredentialStore(keychain, database, locks)
  const groups = new GroupStore(database, locks)
  const activity = new ActivityStore(database, clock, locks, settings, storage)

  const sessions = new SessionStore(transport, clock, locks, credentials, settings, scan)
  const pool = new ConnectionPool(clock, locks, sessions, scan, lifecycle)
  const sync = new SyncStore(transport, sessions, activity, storage)

  const sender = new CommandSender(services, pool, activity, lifecycle)
  const adminSessions = new AdminSessionStore(locks, lifecycle)
  const issuedShares = new IssuedShareStore(
    transport,
    database,
    time,
    locks,
    sync,
    activity,
    storage,
  )
  const admin = new AdminStore(transport, time, adminSessions, pool, locks, activity, issuedShares)

  return {
    time,
    lifecycle,
    storage,
    settings,
    appLock,
    bluetooth,
    scan,
    locks,
    credentials,
    groups,
    activity,
    sessions,
    pool,
    sync,
    adminSessions,
    admin,
    issuedShares,
    commands: new CommandStore(sender, bluetooth, haptics),
    quickActions: new QuickActionStore(sender, lifecycle, haptics),
    pairing: new PairingStore(
      services,
      locks,
      credentials,
      sessions,
      pool,
      scan,
      settings,
      adminSessions,
    ),
    firmware: new FirmwareStore(services, admin, pool, activity),
    shareIssuer: new ShareIssuer(services, credentials, settings, issuedShares),
    shareImport: new ShareImportStore(services, locks, credentials, sessions),
  }
}
