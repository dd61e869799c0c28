import type { LockFeatures, LockSettings } from "core/transport/lockTypes"

export type LockModelName = "DLC-100" | "DLC-200"

interface ModelSpecification {
  features: LockFeatures
  defaultSettings: LockSettings
  defaultFirmwareVersion: string
}

const DELAY_SECONDS_RANGE = { min: 5, max: 3_600 }

export const LOCK_MODELS: Record<LockModelName, ModelSpecification> = {
  "DLC-100": {
    features: { delaySeconds: DELAY_SECONDS_RANGE, firmwareUpdate: false },
    defaultSettings: { delayEnabled: false, delaySeconds: 30 },
    defaultFirmwareVersion: "1.0.4",
  },
  "DLC-200": {
    features: {
      delaySeconds: DELAY_SECONDS_RANGE,
      openingTimeSeconds: { min: 1, max: 30 },
      firmwareUpdate: true,
    },
    defaultSettings: { delayEnabled: false, delaySeconds: 30, openingTimeSeconds: 5 },
    defaultFirmwareVersion: "1.2.0",
  },
}
