import { z } from "zod"

import { getUtf8ByteCount, MAX_LABEL_BYTE_COUNT } from "./labels"

/** The size of credential ids and share ids. */
export const ID_BYTE_COUNT = 12
export const KEY_BYTE_COUNT = 32
export const NONCE_BYTE_COUNT = 16
export const TAG_BYTE_COUNT = 32
const POINT_BYTE_COUNT = 32

export const bytesSchema = z.custom<Uint8Array>(
  (value) => value instanceof Uint8Array,
  "Expected a byte string",
)

function createFixedBytesSchema(byteCount: number): z.ZodType<Uint8Array> {
  return bytesSchema.refine((bytes) => bytes.length === byteCount, `Expected ${byteCount} bytes`)
}

export const idSchema = createFixedBytesSchema(ID_BYTE_COUNT)
export const keySchema = createFixedBytesSchema(KEY_BYTE_COUNT)
export const nonceSchema = createFixedBytesSchema(NONCE_BYTE_COUNT)
export const pointSchema = createFixedBytesSchema(POINT_BYTE_COUNT)
export const tagSchema = createFixedBytesSchema(TAG_BYTE_COUNT)

export const unsignedSchema = z.int().nonnegative()

/** The upper bound is the last instant that a `Date` can represent. */
export const timeSchema = unsignedSchema.max(8.64e15)

export const labelSchema = z
  .string()
  .refine(
    (label) => getUtf8ByteCount(label) <= MAX_LABEL_BYTE_COUNT,
    `Expected at most ${MAX_LABEL_BYTE_COUNT} bytes of UTF-8`,
  )

export const levelSchema = z.enum(["user", "admin"])

export const lockStateSchema = z.enum(["locked", "unlocked"])

export const settingsSchema = z.object({
  delayEnabled: z.boolean(),
  delaySeconds: unsignedSchema,
  openingTimeSeconds: unsignedSchema.optional(),
})

export const errorCodeSchema = z.enum([
  "unknown_credential",
  "share_expired",
  "revoked",
  "forbidden",
  "throttled",
  "pin_conflict",
  "deadline_exceeded",
  "jammed",
  "battery_low",
  "table_full",
  "image_rejected",
  "busy",
  "invalid_request",
])

export type ErrorCode = z.infer<typeof errorCodeSchema>
