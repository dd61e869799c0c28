import { randomBytes } from "@noble/hashes/utils.js"
import min from "lodash/min"
import { z } from "zod"

import { CpaceInitiator } from "core/protocol/CpaceInitiator"
import { NONCE_BYTE_COUNT } from "core/protocol/fields"
import {
  challengeSchema,
  pinReplySchema,
  PROTOCOL_VERSION,
  rejectedSchema,
  type StartHandshake,
} from "core/protocol/handshakeMessages"
import { parseMessage } from "core/protocol/messageCodec"
import { ProtocolError } from "core/protocol/ProtocolError"
import { createCredentialSalt, deriveSessionKeys, hashChallenge } from "core/protocol/sessionKeys"
import type { Clock } from "core/utils/Clock"

import type { Credential } from "./credentialCodec"
import type { LockClient } from "./LockClient"
import { LockError } from "./LockError"
import type { AccessLevel } from "./lockTypes"

/** A connection whose challenge has been checked. */
export interface HandshakeContext {
  client: LockClient
  serial: string
  model: string
  challengeHash: Uint8Array
}

interface PinAttempt {
  level: AccessLevel
  outcome: "accepted" | "wrong" | "throttled"
  retryAfterMs?: number
}

// Another version may change every other field of the challenge.
const versionSchema = challengeSchema.pick({ type: true, version: true })
const pinResponseSchema = z.discriminatedUnion("type", [pinReplySchema, rejectedSchema])

export async function receiveChallenge(
  client: LockClient,
  serial: string,
): Promise<HandshakeContext> {
  const received = client.receiveHandshakeMessage()
  client.link.startReceiving()
  const { message, body } = await received
  const { version } = parseMessage(versionSchema, message)
  if (version !== PROTOCOL_VERSION) {
    throw new LockError(
      "unsupported_version",
      `Protocol version is ${version}, expected ${PROTOCOL_VERSION}`,
    )
  }
  const challenge = parseMessage(challengeSchema, message)
  if (challenge.serial !== serial) {
    throw new ProtocolError(`Challenge serial is ${challenge.serial}, expected ${serial}`)
  }
  return { client, serial, model: challenge.model, challengeHash: hashChallenge(body) }
}

/** Buffers the handshake, which is then written together with `open_session`. */
export function startCredentialHandshake(
  { client, challengeHash }: HandshakeContext,
  { credentialId, key, ticket }: Credential,
): void {
  const body = client.link.bufferMessage({
    type: "start_credential_handshake",
    credentialId,
    nonce: randomBytes(NONCE_BYTE_COUNT),
    ticket,
  } satisfies StartHandshake)
  client.link.setKeys(deriveSessionKeys(key, createCredentialSalt(challengeHash, body)))
}

/** Tries `pin` at level user, then admin, and returns the level that the lock accepted. */
export async function runPinHandshake(
  context: HandshakeContext,
  pin: string,
): Promise<AccessLevel> {
  const failedAttempts: PinAttempt[] = []
  for (const level of ["user", "admin"] as const) {
    const attempt = await attemptPin(context, level, pin)
    if (attempt.outcome === "accepted") {
      return level
    }
    failedAttempts.push(attempt)
  }
  throw createPinError(failedAttempts)
}

/** Proves the admin PIN inside an open session, and replaces the session keys. */
export async function runAdminHandshake(
  { client, serial, challengeHash }: HandshakeContext,
  pin: string,
  clock: Clock,
): Promise<void> {
  const initiator = new CpaceInitiator(challengeHash, { pin, level: "admin", serial })
  const { nonce, point } = initiator
  const { result } = await client.sendRequest("start_admin_handshake", { nonce, point })
  const proof = initiator.verifyReply(result)
  if (!proof) {
    const { remainingAttemptCount, retryAfterMs } = result
    throw new LockError("pin_rejected", "pin is not the admin PIN", {
      remainingAttemptCount,
      retryAfterMs,
    })
  }
  // The phone writes nothing while a request is outstanding, so both keys can change together.
  const fields = { tag: proof.tag, phoneTimeMs: clock.getWallTimeMs() }
  await client.sendRequest("confirm_admin_handshake", fields, () => {
    client.link.setKeys(proof.keys)
  })
}

async function attemptPin(
  { client, serial, challengeHash }: HandshakeContext,
  level: AccessLevel,
  pin: string,
): Promise<PinAttempt> {
  const initiator = new CpaceInitiator(challengeHash, { pin, level, serial })
  const { nonce, point } = initiator
  client.link.sendMessage({
    type: "start_pin_handshake",
    level,
    nonce,
    point,
  } satisfies StartHandshake)
  const response = parseMessage(pinResponseSchema, (await client.receiveHandshakeMessage()).message)
  if (response.type === "rejected") {
    if (response.error !== "throttled") {
      throw new LockError(response.error, `The lock rejected the handshake with ${response.error}`)
    }
    return { level, outcome: "throttled", retryAfterMs: response.retryAfterMs }
  }
  const proof = initiator.verifyReply(response)
  if (!proof) {
    return { level, outcome: "wrong", retryAfterMs: response.retryAfterMs }
  }
  client.link.setKeys(proof.keys)
  return { level, outcome: "accepted" }
}

function createPinError(attempts: PinAttempt[]): LockError {
  const blocks = attempts.filter(
    (attempt) => attempt.outcome === "throttled" || attempt.retryAfterMs !== undefined,
  )
  const retryAfterMs = min(blocks.map((block) => block.retryAfterMs))
  const isEveryLevelBlocked = blocks.length === attempts.length
  if (attempts.some(({ outcome }) => outcome === "throttled")) {
    return new LockError("throttled", "The lock did not check pin at every level", {
      retryAfterMs,
      blockedLevel: isEveryLevelBlocked ? undefined : blocks[0]?.level,
      rejectedLevel: attempts.find(({ outcome }) => outcome === "wrong")?.level,
    })
  }
  // While one level is not blocked, the lock still checks the next PIN.
  return new LockError("pin_rejected", "pin is neither the user PIN nor the admin PIN", {
    retryAfterMs: isEveryLevelBlocked ? retryAfterMs : undefined,
  })
}
