import { parseSeconds } from "./parseSeconds"

const RANGE = { min: 5, max: 3_600 }

test.each([
  ["5", 5],
  ["3600", 3_600],
  [" 045 ", 45],
])("%j is %i seconds", (text, expected) => {
  expect(parseSeconds(text, RANGE)).toBe(expected)
})

test.each(["", "4", "3601", "10.5", "1e2", "0x10", "-30", "ten"])("%j is refused", (text) => {
  expect(parseSeconds(text, RANGE)).toBeNull()
})
