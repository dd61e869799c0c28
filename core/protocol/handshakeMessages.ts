import { z } from "zod"

import {
  bytesSchema,
  errorCodeSchema,
  idSchema,
  levelSchema,
  nonceSchema,
  pointSchema,
  tagSchema,
  unsignedSchema,
} from "./fields"

export const PROTOCOL_VERSION = 1

export const challengeSchema = z.object({
  type: z.literal("challenge"),
  version: unsignedSchema,
  serial: z.string(),
  model: z.string(),
  nonce: nonceSchema,
})

export const pinReplySchema = z.object({
  type: z.literal("pin_reply"),
  point: pointSchema,
  tag: tagSchema,
  retryAfterMs: unsignedSchema.optional(),
})

export const rejectedSchema = z.object({
  type: z.literal("rejected"),
  error: errorCodeSchema,
  retryAfterMs: unsignedSchema.optional(),
})

/** The plaintext messages that a phone sends. */
export const startHandshakeSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("start_credential_handshake"),
    credentialId: idSchema,
    nonce: nonceSchema,
    ticket: bytesSchema.optional(),
  }),
  z.object({
    type: z.literal("start_pin_handshake"),
    level: levelSchema,
    nonce: nonceSchema,
    point: pointSchema,
  }),
])

export type StartHandshake = z.infer<typeof startHandshakeSchema>
