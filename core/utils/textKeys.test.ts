import sortBy from "lodash/sortBy"

import { getSearchKey, getSortKey } from "./textKeys"

test("a search key ignores case and accents", () => {
  expect(getSearchKey("ÉQUIPE Łódź")).toBe("equipe lodz")
})

test("numbers in names sort by value", () => {
  expect(sortBy(["Van 10", "van 2", "Van 1"], getSortKey)).toEqual(["Van 1", "van 2", "Van 10"])
})
