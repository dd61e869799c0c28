import { randomBytes } from "@noble/hashes/utils.js"

import { ID_BYTE_COUNT, KEY_BYTE_COUNT } from "core/protocol/fields"
import { sealTicket, type TicketClaims } from "core/protocol/tickets"
import { type Credential, decodeCredential } from "core/transport/credentialCodec"
import type { AccessLevel } from "core/transport/lockTypes"
import { systemClock } from "core/utils/Clock"
import { FRESH_LOCKS } from "dev/fixtures/locks"
import { SimulatedLock, type SimulatedLockOptions } from "dev/simulator/SimulatedLock"

import { RawClient } from "./RawClient"

export function createLock(options: Partial<SimulatedLockOptions> = {}): SimulatedLock {
  return new SimulatedLock({ ...FRESH_LOCKS[0], ...options }, systemClock)
}

export function createCredential(
  lock: SimulatedLock,
  level: AccessLevel = "user",
  label = "Phone",
): Credential {
  return decodeCredential(lock.provisionCredential(level, label))
}

export function createShare(
  issuer: Credential,
  claims: Partial<TicketClaims> = {},
): Credential & { shareId: Uint8Array } {
  const shareId = randomBytes(ID_BYTE_COUNT)
  const key = randomBytes(KEY_BYTE_COUNT)
  const defaultClaims = { key, shareEpoch: 0, afterSequence: 0, expiresAt: null, label: "Guest" }
  const ticket = sealTicket(issuer.key, shareId, { ...defaultClaims, ...claims })
  return { credentialId: issuer.credentialId, key, ticket, shareId }
}

export function openSession(
  lock: SimulatedLock,
  credential = createCredential(lock),
  { phoneTimeMs = Date.now(), mtu }: { phoneTimeMs?: number; mtu?: number } = {},
): RawClient {
  const client = new RawClient(lock, mtu)
  client.startCredentialHandshake(credential)
  client.sendRequest("open_session", { phoneTimeMs })
  return client
}

export function openAdminSession(
  lock: SimulatedLock,
  credential = createCredential(lock),
): RawClient {
  const client = openSession(lock, credential)
  client.runAdminHandshake(lock.pins.admin)
  return client
}

/** Returns the error with which the lock refuses a session, or `accepted`. */
export function checkAccess(
  lock: SimulatedLock,
  credential: Credential,
  phoneTimeMs?: number,
): unknown {
  const client = openSession(lock, credential, { phoneTimeMs })
  client.disconnect()
  return client.messages[0]?.error ?? "accepted"
}

/** Sends `set_lock_state`, by default with a deadline that no test reaches. */
export function sendCommand(
  client: RawClient,
  state: "locked" | "unlocked",
  deadlineMs = 1_000_000,
): void {
  client.sendRequest("set_lock_state", { state, deadlineMs })
}
