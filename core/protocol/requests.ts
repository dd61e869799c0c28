import { z } from "zod"

import {
  bytesSchema,
  idSchema,
  labelSchema,
  levelSchema,
  lockStateSchema,
  nonceSchema,
  pointSchema,
  settingsSchema,
  tagSchema,
  timeSchema,
  unsignedSchema,
} from "./fields"

/** A request without its `id`. Limits that depend on the lock's model or state are not checked. */
export const requestSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("create_credential"), label: labelSchema }),
  z.object({
    type: z.literal("open_session"),
    phoneTimeMs: timeSchema,
    label: labelSchema.optional(),
  }),
  z.object({
    type: z.literal("set_lock_state"),
    state: lockStateSchema,
    deadlineMs: unsignedSchema,
  }),
  z.object({ type: z.literal("get_status") }),
  z.object({ type: z.literal("read_log"), afterSequence: unsignedSchema }),
  z.object({
    type: z.literal("revoke_share"),
    shareId: idSchema,
    expiresAt: timeSchema.nullable(),
  }),
  z.object({ type: z.literal("start_admin_handshake"), nonce: nonceSchema, point: pointSchema }),
  z.object({ type: z.literal("confirm_admin_handshake"), tag: tagSchema, phoneTimeMs: timeSchema }),
  settingsSchema.partial().extend({ type: z.literal("set_settings") }),
  z.object({ type: z.literal("set_pin"), level: levelSchema, pin: z.string().regex(/^\d{4,8}$/) }),
  z.object({ type: z.literal("list_grants"), offset: unsignedSchema }),
  z.object({ type: z.literal("revoke_grant"), grantId: bytesSchema }),
  z.object({ type: z.literal("start_firmware_update"), imageByteCount: unsignedSchema }),
  z.object({ type: z.literal("write_firmware"), offset: unsignedSchema, data: bytesSchema }),
  z.object({ type: z.literal("commit_firmware") }),
])

export type Request = z.infer<typeof requestSchema>
export type RequestType = Request["type"]
export type RequestOf<Type extends RequestType> = Extract<Request, { type: Type }>
