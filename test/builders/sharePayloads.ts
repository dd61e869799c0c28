import times from "lodash/times"

import type { SharePayload } from "core/sharing/sharePayload"

/** Payloads of a realistic size. Their credentials open no lock. */
export function createSharePayloads(
  lockCount: number,
  overrides: Partial<SharePayload> = {},
): SharePayload[] {
  return times(lockCount, (index) => ({
    v: 1,
    serial: String(index).padStart(8, "0"),
    model: "DLC-200",
    name: `Side door ${index + 1}`,
    level: "user",
    credential: "c".repeat(240),
    expiresAt: Date.UTC(2026, 5, 1),
    issuedAt: Date.UTC(2026, 4, 1),
    sharer: "Zoë",
    ...overrides,
  }))
}
