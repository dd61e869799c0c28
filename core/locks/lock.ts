import { z } from "zod"

export const MAX_LOCK_COUNT = 500
export const MAX_LOCK_NAME_LENGTH = 40

const rangeSchema = z.object({ min: z.int(), max: z.int() })

/** How this phone obtained its credential. Stored in the record and beside the credential. */
export const lockAccessSchema = z.object({
  /** From `LockTransport.getCredentialId`. Not a secret. */
  credentialId: z.string(),
  credentialLevel: z.enum(["user", "admin"]),
  addedVia: z.enum(["pin", "share"]),
  shareExpiresAt: z.int().nullable(),
  shareIssuedAt: z.int().nullable().default(null),
})

/** The stored record. It holds no secret. Times are milliseconds since the Unix epoch. */
export const lockSchema = z.object({
  id: z.string().min(1),
  /** Null until the lock is first seen. The serial is the lock's identity. */
  bleId: z.string().nullable(),
  serial: z.string(),
  model: z.string(),
  name: z.string().min(1),
  groupId: z.string().nullable(),
  ...lockAccessSchema.shape,
  /** Why the last connection attempt was refused. Cleared when a session opens. */
  accessProblem: z.enum(["missing_credential", "revoked", "share_expired"]).nullable(),
  state: z.enum(["locked", "unlocked", "unknown"]),
  battery: z.int().min(0).max(100).nullable(),
  firmware: z.string().nullable(),
  features: z
    .object({
      delaySeconds: rangeSchema.optional(),
      openingTimeSeconds: rangeSchema.optional(),
      firmwareUpdate: z.boolean(),
    })
    .nullable(),
  delayEnabled: z.boolean(),
  delaySeconds: z.int(),
  openingTimeSeconds: z.int().nullable(),
  shareEpoch: z.int(),
  /** The sequence of the lock's newest log entry. */
  logSequence: z.int(),
  /** The sequence of the newest log entry read into this phone's activity. */
  logCursor: z.int(),
  /** When `state` and `battery` were last known to be current. */
  lastSeenAt: z.int().nullable(),
  lastUsedAt: z.int(),
  latestEventAt: z.int().nullable(),
  /** When the block after three wrong admin PINs ends. */
  adminBlockedUntil: z.int().nullable(),
})

export type Lock = z.infer<typeof lockSchema>
export type LockAccess = z.infer<typeof lockAccessSchema>
export type LockState = Lock["state"]
export type AccessProblem = NonNullable<Lock["accessProblem"]>
export type ConnectionState = "connected" | "connecting" | "out_of_range" | "disconnected"
