import { computeShareExpiry, isShareExpired, SHARE_EXPIRY_DAY_OPTIONS } from "./shareExpiry"

test("the options expire 1, 7 or 30 days after creation, or never", () => {
  const createdAt = Date.UTC(2026, 2, 1)

  expect(SHARE_EXPIRY_DAY_OPTIONS.map((days) => computeShareExpiry(days, createdAt))).toEqual([
    Date.UTC(2026, 2, 2),
    Date.UTC(2026, 2, 8),
    Date.UTC(2026, 2, 31),
    null,
  ])
})

test("a share expires exactly at its end time", () => {
  expect(isShareExpired(1_000, 999)).toBe(false)
  expect(isShareExpired(1_000, 1_000)).toBe(true)
})

test("a share without an end time never expires", () => {
  expect(isShareExpired(null, Number.MAX_SAFE_INTEGER)).toBe(false)
})
