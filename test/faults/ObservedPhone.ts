import { isLockError } from "core/transport/LockError"
import { FakeCredentialStorage } from "dev/fakes/FakeCredentialStorage"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"
import { seedLock, seedSettings } from "dev/fixtures/seedPhone"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { launchStores, type RunningApp } from "test/launchStores"
import type { TestPhone, TestSite } from "test/TestSite"

import { type AccessLedger, MAX_START_DELAY_MS, type SentCommand } from "./AccessLedger"

/** One phone across app kills, with a record of what its transport sent and received. */
export class ObservedPhone {
  services: TestPhone
  /** Set by `launch`. */
  app!: RunningApp
  /** The states that each lock has reported to this phone, oldest first. */
  readonly reportedStates = new Map<string, string[]>()
  /** Locks that have reported since the last launch. The others show a stored state. */
  readonly currentSerials = new Set<string>()
  /** Each tap allows one command to its lock. */
  readonly tappedSerials = new Set<string>()
  private readonly pendingCommandsByBleId = new Map<string, SentCommand>()
  private storageAtKill: Partial<TestPhone> | null = null

  constructor(
    readonly label: string,
    private readonly site: TestSite,
    private readonly ledger: AccessLedger,
  ) {
    this.services = site.addPhone(label)
    seedSettings(this.services, { appLock: false, userLabel: label, activityRetention: 2_000 })
  }

  get isKilled(): boolean {
    return this.storageAtKill !== null
  }

  seedLock(lock: SimulatedLock, level: "user" | "admin"): void {
    const { serial } = lock
    const record = seedLock(this.services, lock, { name: serial, credentialLevel: level })
    const credential = this.readCredential(record.id)
    const fields = { serial, level, label: this.label }
    this.ledger.recordPinCredential(this.services.lockTransport, credential, fields)
    this.reportedStates.set(serial, [lock.state])
  }

  readCredential(lockId: string): string {
    return JSON.parse(this.services.credentialStorage.entries.get(lockId)!).data.credential
  }

  async launch(): Promise<void> {
    if (this.storageAtKill) {
      this.app.launcher.stop()
      this.services.gattClient.setBluetoothState("off")
      const { clock } = this.services
      this.services = this.site.addPhone(this.label, { ...this.storageAtKill, clock })
      this.storageAtKill = null
    }
    this.currentSerials.clear()
    this.observeTransport()
    this.observeWrites()
    this.app = await launchStores(this.services)
  }

  /** Nothing that the app stores from now on reaches the next launch. */
  kill(): void {
    this.storageAtKill ??= {
      keyValueStorage: new FakeKeyValueStorage(this.services.keyValueStorage.getSnapshot()),
      credentialStorage: new FakeCredentialStorage(this.services.credentialStorage.getSnapshot()),
    }
  }

  /** Kills the app between its next write and whatever follows that write. */
  killAfterNextWrite(storageName: "keyValueStorage" | "credentialStorage"): void {
    const { services } = this
    services[storageName].subscribeToAccess(({ operation }) => {
      if (operation !== "read" && services === this.services) {
        this.kill()
      }
    })
  }

  private observeTransport(): void {
    const transport = this.services.lockTransport
    const connect = transport.connect.bind(transport)
    const writePin = transport.writePin.bind(transport)
    const sendCommand = transport.command.bind(transport)
    const revokeShare = transport.revokeShare.bind(transport)
    const credentialsByBleId = new Map<string, string>()

    transport.subscribeToStatus(({ bleId, status }) => this.recordState(bleId, status.state))
    transport.connect = async (bleId, options) => {
      const session = await connect(bleId, options)
      credentialsByBleId.set(bleId, options.credential)
      this.recordState(bleId, session.status.state)
      return session
    }
    transport.writePin = async (bleId, options) => {
      const result = await writePin(bleId, options)
      const fields = { serial: options.serial, level: result.level, label: this.label }
      this.ledger.recordPinCredential(transport, result.credential, fields)
      credentialsByBleId.set(bleId, result.credential)
      this.recordState(bleId, result.session.status.state)
      return result
    }
    transport.revokeShare = async (bleId, shareId, expiresAt) => {
      const logEntry = await revokeShare(bleId, shareId, expiresAt)
      this.ledger.revokedShareIds.add(shareId)
      return logEntry
    }
    transport.command = async (bleId, action, signal) => {
      const access = this.ledger.getAccess(credentialsByBleId.get(bleId))
      const command = this.ledger.recordCommand(access, action)
      if (!this.tappedSerials.delete(access.serial)) {
        this.ledger.violations.push(`${this.label} sent ${action} to ${bleId} without a tap`)
      }
      this.pendingCommandsByBleId.set(bleId, command)
      try {
        return await sendCommand(bleId, action, signal)
      } catch (error) {
        // Only after `connection_lost` may the lock still start a command that has failed.
        if (!isLockError(error, "connection_lost")) {
          command.deadlineAt = Math.min(command.deadlineAt, Date.now())
        }
        throw error
      } finally {
        this.pendingCommandsByBleId.delete(bleId)
      }
    }
  }

  /** A command can wait behind another request, so its deadline counts from the latest write. */
  private observeWrites(): void {
    const { gattClient } = this.services
    const connect = gattClient.connect.bind(gattClient)
    gattClient.connect = async (bleId, timeoutMs, onDisconnect) => {
      const connection = await connect(bleId, timeoutMs, onDisconnect)
      const write = connection.write.bind(connection)
      connection.write = (packet) => {
        const command = this.pendingCommandsByBleId.get(bleId)
        if (command) command.deadlineAt = Date.now() + MAX_START_DELAY_MS
        return write(packet)
      }
      return connection
    }
  }

  private recordState(bleId: string, state: string): void {
    const serial = bleId.split(":")[1]
    this.reportedStates.set(serial, [...(this.reportedStates.get(serial) ?? []), state])
    this.currentSerials.add(serial)
  }
}
