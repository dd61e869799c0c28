import { millisecondsInDay } from "date-fns/constants"

/** Null means that the share never expires. */
export const SHARE_EXPIRY_DAY_OPTIONS = [1, 7, 30, null] as const

export type ShareExpiryDays = (typeof SHARE_EXPIRY_DAY_OPTIONS)[number]

/** A day is 24 hours here, also across a daylight saving change. */
export function computeShareExpiry(expiryDays: ShareExpiryDays, createdAt: number): number | null {
  return expiryDays === null ? null : createdAt + expiryDays * millisecondsInDay
}

export function isShareExpired(expiresAt: number | null, wallTimeMs: number): boolean {
  return expiresAt !== null && wallTimeMs >= expiresAt
}
