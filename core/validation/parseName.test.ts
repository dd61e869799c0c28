import { parseName } from "./parseName"

test("a name is trimmed", () => {
  expect(parseName("  Van 1\n", 10)).toBe("Van 1")
})

test("an emoji and a decomposed accent each count as one character", () => {
  expect(parseName("🚐e\u0301", 2)).toBe("🚐é")
})

test("a blank name is refused", () => {
  expect(() => parseName(" \t", 10)).toThrow(expect.objectContaining({ code: "empty_name" }))
})

test("an overlong name is refused with the limit", () => {
  expect(() => parseName("abcd", 3)).toThrow(
    expect.objectContaining({ code: "long_name", limit: 3 }),
  )
})
