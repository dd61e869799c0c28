import fc from "fast-check"

import { createEvent } from "test/builders/activity"

import { convertLogEntry, convertLogPage, mergeEvents } from "./mergeEvents"

const RETENTION = 100
const ENTRY = {
  sequence: 7,
  at: 1_000,
  action: "unlock",
  result: "ok",
  label: "Zoë",
  isTimeApproximate: false,
} as const

/** The narrow range of times produces ties and a clock that moves back. */
const logArbitrary = fc
  .array(fc.record({ at: fc.nat(20), action: fc.constantFrom("lock", "unlock") }), {
    size: "medium",
  })
  .map((entries) => entries.map((fields, index) => ({ ...ENTRY, ...fields, sequence: index + 1 })))

function mergeLog(storedEvents, entries, retention = RETENTION) {
  const events = entries.map((entry) => convertLogEntry("lock", entry))
  return mergeEvents(storedEvents, events, retention)
}

test("merging a log is idempotent", () => {
  fc.assert(
    fc.property(logArbitrary, fc.integer({ min: 1, max: RETENTION }), (log, retention) => {
      const events = mergeLog([], log, retention)

      expect(mergeLog(events, log, retention)).toEqual(events)
    }),
    { seed: 31 },
  )
})

test("overlapping pages store each entry once", () => {
  fc.assert(
    fc.property(logArbitrary, fc.nat(50), fc.nat(50), (log, overlapStart, overlapLength) => {
      const firstPage = log.slice(0, overlapStart + overlapLength)

      const events = mergeLog(mergeLog([], firstPage), log.slice(overlapStart))

      expect(events).toHaveLength(log.length)
    }),
    { seed: 32 },
  )
})

test("the oldest events beyond the retention are dropped", () => {
  const events = [3, 1, 4, 2].map((at) => createEvent({ at }))

  expect(mergeEvents([], events, 2).map(({ at }) => at)).toEqual([4, 3])
})

describe("the app's event replaces the log's copy", () => {
  const appEvent = createEvent({ at: ENTRY.at, logSequence: ENTRY.sequence, source: "app" })

  test("when the app's event is stored first", () => {
    expect(mergeLog([appEvent], [ENTRY])).toEqual([appEvent])
  })

  test("when the log's copy is stored first", () => {
    const events = mergeEvents(mergeLog([], [ENTRY]), [appEvent], RETENTION)

    expect(events).toMatchObject([{ source: "app" }])
  })
})

describe("a page after overwritten entries", () => {
  const page = { logEntries: [ENTRY, { ...ENTRY, sequence: 8 }], hasMore: false, hasGap: true }

  test("marks a gap before its first entry", () => {
    const events = convertLogPage("lock", page, [])

    expect(events.map((event) => event.hasGapBefore)).toEqual([true, false])
  })

  test("marks no gap if the preceding entry is stored", () => {
    const events = convertLogPage("lock", page, [createEvent({ at: 900, logSequence: 6 })])

    expect(events.map((event) => event.hasGapBefore)).toEqual([false, false])
  })
})
