import { createEvent } from "test/builders/activity"

import { createFeedItems } from "./createFeedItems"

const MIDNIGHT = new Date(2027, 0, 15).getTime()
const EVENTS = [MIDNIGHT + 1, MIDNIGHT, MIDNIGHT - 1].map((at) => createEvent({ at }))

test("a heading precedes the events of each local day", () => {
  expect(createFeedItems(EVENTS).map((item) => item.key)).toEqual([
    "2027-01-15",
    EVENTS[0].id,
    EVENTS[1].id,
    "2027-01-14",
    EVENTS[2].id,
  ])
})

test("the first and last event of each day are marked", () => {
  expect(createFeedItems(EVENTS).filter((item) => item.type === "event")).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: true },
  ])
})
