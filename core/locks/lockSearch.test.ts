import { createSearchPredicate } from "./lockSearch"

const LOCK = { name: "Café door", serial: "4F2A91C7", groupNames: ["Fleet", "Van 3"] }

test.each([
  ["the name, ignoring case and accents", "CAFE"],
  ["the name, with accents in the query", "dóor"],
  ["the group", "van 3"],
  ["an ancestor group", "fleet"],
  ["words of the name and the group in any order", " van  door "],
  ["the serial", "4f2a91c7"],
  ["the serial with its prefix", "DLC-4F2A91C7"],
  ["part of the serial", "91c7"],
  ["the prefix and the start of the serial", "dlc-4"],
])("a lock is found by %s", (_description, query) => {
  expect(createSearchPredicate(query)(LOCK)).toBe(true)
})

test.each([
  ["one word does not match", "van 1"],
  ["a single digit occurs only in its serial", "1"],
  ["the serial differs", "DLC-4F2B"],
  ["the query is a regular expression", ".*"],
])("a lock is not found if %s", (_description, query) => {
  expect(createSearchPredicate(query)(LOCK)).toBe(false)
})
