import { parsePin } from "./parsePin"

test.each([
  ["leading zeros", "0042", "0042"],
  ["surrounding spaces", " 1234\n", "1234"],
  ["a space between groups", "123 456", "123456"],
  ["direction marks", "\u202a1234\u202c", "1234"],
  ["full-width digits", "１２３４", "1234"],
  ["Arabic-Indic digits", "١٢٩٠", "1290"],
  ["Persian digits", "۱۲۹۰", "1290"],
])("a PIN with %s is accepted", (_description, text, expected) => {
  expect(parsePin(text)).toBe(expected)
})

test.each(["", "123", "123456789", "12a4", "12.34"])("%j is refused", (text) => {
  expect(() => parsePin(text)).toThrow(expect.objectContaining({ code: "invalid_pin" }))
})
