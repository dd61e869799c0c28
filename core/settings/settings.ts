import { z } from "zod"

export const LOW_BATTERY_THRESHOLD_RANGE = { min: 10, max: 40 }
export const ACTIVITY_RETENTION_RANGE = { min: 100, max: 2_000 }
export const MAX_USER_LABEL_LENGTH = 30

export const settingsSchema = z.object({
  /** Null until the user chooses: the app lock is then on if the phone has authentication. */
  appLock: z.boolean().nullable(),
  lowBatteryThreshold: z
    .int()
    .min(LOW_BATTERY_THRESHOLD_RANGE.min)
    .max(LOW_BATTERY_THRESHOLD_RANGE.max),
  activityRetention: z.int().min(ACTIVITY_RETENTION_RANGE.min).max(ACTIVITY_RETENTION_RANGE.max),
  /** Null until the user chooses: the label is then the device's name. */
  userLabel: z.string().min(1).nullable(),
})

export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
  appLock: null,
  lowBatteryThreshold: 20,
  activityRetention: 500,
  userLabel: null,
}
