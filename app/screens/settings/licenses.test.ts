import licenses from "assets/licenses/licenses.json"

import { dependencies } from "../../../package.json"

test("lists every runtime dependency (to update it, run `npm run licenses`)", () => {
  const expectedNames = ["Inter", "Phosphor Icons", ...Object.keys(dependencies)]
  expect(licenses.works.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames))
})

test("lists the packages that the dependencies bring into the bundle", () => {
  expect(licenses.works.map(({ name }) => name)).toContain("scheduler")
})

test("adds less than 60 KB to the bundle", () => {
  expect(JSON.stringify(licenses).length).toBeLessThan(60_000)
})
