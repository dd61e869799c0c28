import { z } from "zod"

import {
  bytesSchema,
  errorCodeSchema,
  idSchema,
  keySchema,
  labelSchema,
  lockStateSchema,
  pointSchema,
  settingsSchema,
  tagSchema,
  timeSchema,
  unsignedSchema,
} from "./fields"
import type { RequestType } from "./requests"

const statusSchema = z.object({
  state: lockStateSchema,
  battery: unsignedSchema.max(100),
  relockInMs: unsignedSchema.nullable(),
  settings: settingsSchema,
  shareEpoch: unsignedSchema,
  logSequence: unsignedSchema,
  connectionElapsedMs: unsignedSchema,
})

const rangeSchema = z.object({ min: unsignedSchema, max: unsignedSchema })

const featuresSchema = z.object({
  delaySeconds: rangeSchema.optional(),
  openingTimeSeconds: rangeSchema.optional(),
  firmwareUpdate: z.boolean(),
})

const logEntrySchema = z.object({
  sequence: z.int().positive(),
  at: timeSchema,
  action: z.enum(["lock", "unlock", "auto_lock", "settings", "firmware", "pin_change"]),
  result: z.enum(["ok", "failed", "timeout"]),
  label: labelSchema.nullable(),
  isTimeApproximate: z.boolean(),
})

const grantSchema = z.object({
  grantId: bytesSchema,
  accessType: z.enum(["user", "admin", "share"]),
  label: labelSchema,
  lastUsedAt: timeSchema.nullable(),
  expiresAt: timeSchema.nullable(),
  issuerGrantId: bytesSchema.nullable(),
  isCaller: z.boolean(),
})

const firmwareVersionSchema = z.string().regex(/^\d+\.\d+\.\d+$/)
const emptyResultSchema = z.object({})
const statusResultSchema = z.object({ status: statusSchema })

// Such a page would make the phone request the same page forever.
const EMPTY_PAGE_MESSAGE = "hasMore is true on an empty page"

const schemasByType = {
  create_credential: z.object({ credentialId: idSchema, key: keySchema }),
  open_session: z.object({
    status: statusSchema,
    firmwareVersion: firmwareVersionSchema,
    features: featuresSchema,
  }),
  set_lock_state: statusResultSchema,
  get_status: statusResultSchema,
  read_log: z
    .object({ logEntries: z.array(logEntrySchema), hasMore: z.boolean(), hasGap: z.boolean() })
    .refine((page) => !page.hasMore || page.logEntries.length > 0, EMPTY_PAGE_MESSAGE),
  revoke_share: emptyResultSchema,
  start_admin_handshake: z.object({
    point: pointSchema,
    tag: tagSchema,
    remainingAttemptCount: unsignedSchema,
    retryAfterMs: unsignedSchema.optional(),
  }),
  confirm_admin_handshake: emptyResultSchema,
  set_settings: statusResultSchema,
  set_pin: statusResultSchema,
  list_grants: z
    .object({ grants: z.array(grantSchema), hasMore: z.boolean() })
    .refine((page) => !page.hasMore || page.grants.length > 0, EMPTY_PAGE_MESSAGE),
  revoke_grant: emptyResultSchema,
  start_firmware_update: emptyResultSchema,
  write_firmware: emptyResultSchema,
  commit_firmware: z.object({ firmwareVersion: firmwareVersionSchema }),
}

export type ResultOf<Type extends RequestType> = z.infer<(typeof schemasByType)[Type]>

export const resultSchemas: { [Type in RequestType]: z.ZodType<ResultOf<Type>> } = schemasByType

/** `result` is validated separately, by the entry of `resultSchemas` for the request's type. */
export const responseSchema = z.object({
  id: unsignedSchema,
  result: z.unknown().optional(),
  error: errorCodeSchema.optional(),
  logEntry: logEntrySchema.optional(),
  retryAfterMs: unsignedSchema.optional(),
})

export const statusEventSchema = z.object({ type: z.literal("status"), status: statusSchema })

export type Response = z.infer<typeof responseSchema>
export type StatusMessage = z.infer<typeof statusSchema>
export type GrantMessage = z.infer<typeof grantSchema>
