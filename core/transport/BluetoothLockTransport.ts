import { toHex } from "@exodus/bytes/hex.js"

import { truncateLabel } from "core/protocol/labels"
import type { Clock } from "core/utils/Clock"
import type { Unsubscribe } from "core/utils/Emitter"

import { decodeId } from "./arguments"
import { ConnectionRegistry } from "./ConnectionRegistry"
import { toGrant, toLockStatus } from "./conversions"
import { decodeCredential, encodeCredential, parseCredential } from "./credentialCodec"
import { transferFirmware } from "./firmwareTransfer"
import type { BluetoothState, GattClient } from "./GattClient"
import { runPinHandshake, startCredentialHandshake } from "./handshakes"
import { isolateListener } from "./isolateListener"
import type { LockClient } from "./LockClient"
import { LockError } from "./LockError"
import {
  CONNECT_TIMEOUT_MS,
  type ConnectOptions,
  type DisconnectionEvent,
  type LockTransport,
  type ShareClaims,
  type ShareCredential,
  type StatusEvent,
  type WritePinOptions,
  type WritePinResult,
} from "./LockTransport"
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
} from "./lockTypes"
import { SharedScan } from "./SharedScan"
import { issueShare } from "./shares"

/**
 * Speaks the protocol of docs/protocol.md. The constructor does not call `gattClient`, because the
 * first use of Bluetooth shows the permission prompt on iOS.
 */
export class BluetoothLockTransport implements LockTransport {
  private readonly sharedScan: SharedScan
  private readonly registry: ConnectionRegistry

  constructor(
    private readonly gattClient: GattClient,
    clock: Clock,
  ) {
    this.sharedScan = new SharedScan(gattClient, clock)
    this.registry = new ConnectionRegistry(gattClient, clock)
  }

  subscribeToBluetoothState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.gattClient.subscribeToBluetoothState(isolateListener(listener))
  }

  subscribeToStatus(listener: (event: StatusEvent) => void): Unsubscribe {
    return this.registry.statuses.subscribe(isolateListener(listener))
  }

  subscribeToDisconnection(listener: (event: DisconnectionEvent) => void): Unsubscribe {
    return this.registry.disconnections.subscribe(isolateListener(listener))
  }

  scan(listener: (advertisement: LockAdvertisement) => void): Unsubscribe {
    return this.sharedScan.subscribe(isolateListener(listener))
  }

  isScanDelayed(): boolean {
    return this.sharedScan.isDelayed
  }

  async connect(bleId: string, options: ConnectOptions): Promise<LockSession> {
    const credential = decodeCredential(options.credential)
    const { session } = await this.registry.replaceConnection(bleId).open({
      serial: options.serial,
      label: truncateLabel(options.label),
      timeoutMs: options.timeoutMs ?? CONNECT_TIMEOUT_MS,
      authenticate: (context) => {
        startCredentialHandshake(context, credential)
      },
    })
    return session
  }

  async writePin(bleId: string, options: WritePinOptions): Promise<WritePinResult> {
    const label = truncateLabel(options.label)
    const { access, session } = await this.registry.replaceConnection(bleId).open({
      serial: options.serial,
      label,
      timeoutMs: CONNECT_TIMEOUT_MS,
      authenticate: async (context) => {
        const level = await runPinHandshake(context, options.pin)
        const { result } = await context.client.sendRequest("create_credential", { label })
        return { level, credential: encodeCredential(result) }
      },
    })
    return { ...access, session }
  }

  disconnect(bleId: string): void {
    this.registry.cancelConnection(bleId)
  }

  async command(
    bleId: string,
    command: LockCommand,
    signal?: AbortSignal,
  ): Promise<LogEntry | null> {
    const state = command === "lock" ? "locked" : "unlocked"
    return (await this.getClient(bleId).sendCommand(state, signal)).logEntry
  }

  async readStatus(bleId: string): Promise<LockStatus> {
    const { result } = await this.getClient(bleId).sendRequest("get_status", {})
    return toLockStatus(result.status)
  }

  async readLog(bleId: string, afterSequence: number): Promise<LogPage> {
    return (await this.getClient(bleId).sendRequest("read_log", { afterSequence })).result
  }

  async revokeShare(
    bleId: string,
    shareId: string,
    expiresAt: number | null,
  ): Promise<LogEntry | null> {
    const fields = { shareId: decodeId(shareId), expiresAt }
    return (await this.getClient(bleId).sendRequest("revoke_share", fields)).logEntry
  }

  async verifyAdminPin(bleId: string, pin: string): Promise<void> {
    await this.registry.getSession(bleId).verifyAdminPin(pin)
  }

  hasAdminRights(bleId: string): boolean {
    return this.registry.findSession(bleId)?.hasAdminRights ?? false
  }

  async setSettings(bleId: string, settings: Partial<LockSettings>): Promise<LogEntry | null> {
    return (await this.getClient(bleId).sendRequest("set_settings", settings)).logEntry
  }

  async setPin(bleId: string, level: AccessLevel, pin: string): Promise<LogEntry | null> {
    return (await this.getClient(bleId).sendRequest("set_pin", { level, pin })).logEntry
  }

  async listGrants(bleId: string): Promise<Grant[]> {
    const client = this.getClient(bleId)
    const grants: Grant[] = []
    let hasMore = true
    while (hasMore) {
      const { result } = await client.sendRequest("list_grants", { offset: grants.length })
      grants.push(...result.grants.map(toGrant))
      hasMore = result.hasMore
    }
    return grants
  }

  async revokeGrant(bleId: string, grantId: string): Promise<LogEntry | null> {
    const fields = { grantId: decodeId(grantId) }
    return (await this.getClient(bleId).sendRequest("revoke_grant", fields)).logEntry
  }

  async sendFirmware(
    bleId: string,
    image: Uint8Array,
    onProgress: (sentByteCount: number) => void,
  ): Promise<LogEntry | null> {
    const session = this.registry.getSession(bleId)
    const logEntry = await transferFirmware(session.client, image, isolateListener(onProgress))
    session.close(new LockError("connection_lost", "The lock restarts after a firmware commit"))
    return logEntry
  }

  createShareCredential(credential: string, claims: ShareClaims): ShareCredential {
    return issueShare(decodeCredential(credential), claims)
  }

  getCredentialId(credential: string): string {
    return toHex(decodeCredential(credential).credentialId)
  }

  isShareCredential(credential: string): boolean {
    return parseCredential(credential)?.ticket !== undefined
  }

  private getClient(bleId: string): LockClient {
    return this.registry.getSession(bleId).client
  }
}
