import { maxTime } from "date-fns/constants"
import attempt from "lodash/attempt"
import isError from "lodash/isError"
import uniqBy from "lodash/uniqBy"
import { z } from "zod"

import { MAX_GROUP_NAME_LENGTH } from "core/groups/group"
import { MAX_LOCK_NAME_LENGTH } from "core/locks/lock"
import { parseName } from "core/validation/parseName"

import { ShareError } from "./ShareError"

export const SHARE_VERSION = 1
export const MAX_SHARE_LOCK_COUNT = 25

function createNameSchema(maxLength: number): z.ZodString {
  return z.string().refine((name) => !isError(attempt(parseName, name, maxLength)))
}

const sharePayloadSchema = z.object({
  v: z.literal(SHARE_VERSION),
  serial: z.string().min(1),
  model: z.string(),
  name: createNameSchema(MAX_LOCK_NAME_LENGTH),
  level: z.literal("user"),
  credential: z.string().min(1),
  /** Milliseconds since the Unix epoch, or null if the share never expires. */
  expiresAt: z.int().min(0).max(maxTime).nullable(),
  /** By the sharer's clock. A link without it cannot be ordered against another. */
  issuedAt: z.int().min(0).max(maxTime).optional(),
  sharer: z.string(),
  /** Present when a whole group is shared, so that the import can offer a group of this name. */
  groupName: createNameSchema(MAX_GROUP_NAME_LENGTH).optional(),
})

export type SharePayload = z.infer<typeof sharePayloadSchema>

const versionsSchema = z.array(z.object({ v: z.int() }))

const sharePayloadsSchema = z
  .array(sharePayloadSchema)
  .min(1)
  .refine((payloads) => uniqBy(payloads, "serial").length === payloads.length)

export function assertSupportedVersion(version: number): void {
  if (version > SHARE_VERSION) {
    throw new ShareError("unsupported_version", `Share version is above ${SHARE_VERSION}`)
  }
}

/** Returns 1 to `MAX_SHARE_LOCK_COUNT` payloads with distinct serials, or throws a `ShareError`. */
export function parseSharePayloads(value: unknown): SharePayload[] {
  for (const { v } of versionsSchema.safeParse(value).data ?? []) {
    assertSupportedVersion(v)
  }
  const { data: payloads } = sharePayloadsSchema.safeParse(value)
  if (!payloads) {
    throw new ShareError("incomplete", "Share is not a list of valid payloads with unique serials")
  }
  if (payloads.length > MAX_SHARE_LOCK_COUNT) {
    throw new ShareError(
      "too_many_locks",
      `Share has ${payloads.length} locks, and the limit is ${MAX_SHARE_LOCK_COUNT}`,
    )
  }
  return payloads
}
