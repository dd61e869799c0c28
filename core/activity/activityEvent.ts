import { z } from "zod"

export const activityEventSchema = z.object({
  id: z.string().min(1),
  lockId: z.string().min(1),
  /** Milliseconds since the Unix epoch, on the lock's clock if the lock logged the event. */
  at: z.int(),
  action: z.enum(["lock", "unlock", "auto_lock", "settings", "firmware", "pin_change"]),
  result: z.enum(["ok", "failed", "timeout"]),
  source: z.enum(["app", "quick_action", "lock_log"]),
  detail: z.string().nullable(),
  actorLabel: z.string().nullable(),
  /** The sequence of the matching entry in the lock's log, or null if the lock wrote none. */
  logSequence: z.int().nullable(),
  isTimeApproximate: z.boolean(),
  /** The lock overwrote the entries before this one before the phone could read them. */
  hasGapBefore: z.boolean(),
})

export type ActivityEvent = z.infer<typeof activityEventSchema>
