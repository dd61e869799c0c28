import fc from "fast-check"
import { parse } from "papaparse"

import { formatActivityCsvHeader, formatActivityCsvRows } from "./activityCsv"

const TITLES = {
  at: "Time",
  lock: "Lock",
  serial: "Serial",
  group: "Group",
  action: "Action",
  result: "Result",
  source: "Source",
  who: "Who",
  notes: "Notes",
}
const ROW = {
  at: Date.UTC(2026, 6, 1, 12, 30, 5),
  lock: "Side door",
  serial: "4F2A91C7",
  group: "Van 1",
  action: "Unlock",
  result: "OK",
  source: "App",
  who: "Zoë",
  notes: "Jammed",
}

function getTitle(column) {
  return TITLES[column]
}

function exportAndParse(overrides) {
  const csv = formatActivityCsvHeader(getTitle) + formatActivityCsvRows([{ ...ROW, ...overrides }])
  return parse(csv, { header: true, delimiter: ",", newline: "\r\n" }).data[0]
}

afterEach(() => {
  jest.restoreAllMocks()
})

test("the header has a byte order mark, the titles and CRLF", () => {
  expect(formatActivityCsvHeader(getTitle)).toBe(
    '\uFEFF"Time","Lock","Serial","Group","Action","Result","Source","Who","Notes"\r\n',
  )
})

test("each field is in its column", () => {
  expect(exportAndParse({})).toMatchObject({
    Lock: "Side door",
    Group: "Van 1",
    Action: "Unlock",
    Result: "OK",
    Source: "App",
    Who: "Zoë",
    Notes: "Jammed",
  })
})

test("the time identifies the event's instant", () => {
  expect(Date.parse(exportAndParse({}).Time)).toBe(ROW.at)
})

test("the time is ISO 8601 with the phone's offset", () => {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-330)

  expect(exportAndParse({}).Time).toMatch(/^\d{4}-\d\d-\d\dT\d\d:\d\d:05\+05:30$/)
})

test("a missing group or actor is an empty cell", () => {
  expect(exportAndParse({ group: null, who: null })).toMatchObject({ Group: "", Who: "" })
})

test.each(["12345E10", "00123456"])("the serial %s cannot be read as a number", (serial) => {
  expect(exportAndParse({ serial }).Serial).toBe(`DLC-${serial}`)
})

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nVan", "\t=1", "\r=1", " =1", "＝1"])(
  "the name %j is escaped as text",
  (lock) => {
    expect(exportAndParse({ lock }).Lock).toBe(`'${lock}`)
  },
)

test("accents, emoji, quotes, delimiters and line breaks survive", () => {
  const unit = fc.constantFrom(..."é🚐\"',;&%= \t\r\n")
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(exportAndParse({ lock: `Van${text}` }).Lock).toBe(`Van${text}`)
    }),
    { seed: 5 },
  )
})

test("chunk boundaries, including an empty chunk, do not change the file", () => {
  const chunks = [[ROW], [], [ROW, ROW]]

  expect(chunks.map(formatActivityCsvRows).join("")).toBe(formatActivityCsvRows(chunks.flat()))
})
