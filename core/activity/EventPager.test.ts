import fc from "fast-check"
import orderBy from "lodash/orderBy"

import { createEvent } from "test/builders/activity"

import { EventPager } from "./EventPager"

function createSource(times, lockId = "lock") {
  const events = orderBy(times, [], "desc").map((at, index) =>
    createEvent({ at, lockId, id: `${lockId}/${index}` }),
  )
  return {
    events,
    latestAt: events[0]?.at ?? 0,
    readEvents: jest.fn(() => Promise.resolve(events)),
  }
}

async function readAllPages(pager, pageSize) {
  const events = []
  while (pager.hasMore) {
    events.push(...(await pager.readPage(pageSize)))
  }
  return events
}

test("the pages equal a stable sort of all events", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.record({ times: fc.array(fc.nat(30)), boundExcess: fc.nat(5) })),
      fc.integer({ min: 1, max: 12 }),
      async (locks, pageSize) => {
        const sources = locks.map(({ times, boundExcess }, index) => {
          const source = createSource(times, `lock-${index}`)
          return { ...source, latestAt: source.latestAt + boundExcess }
        })
        const allEvents = sources.flatMap((source) => source.events)

        const events = await readAllPages(new EventPager(sources), pageSize)

        expect(events).toEqual(orderBy(allEvents, "at", "desc"))
      },
    ),
    { seed: 33 },
  )
})

test("a source whose events all follow the page is not read", async () => {
  const olderSource = createSource([1, 2])

  await new EventPager([olderSource, createSource([3, 4])]).readPage(2)

  expect(olderSource.readEvents).not.toHaveBeenCalled()
})

test("cancelling stops a page before its next read", async () => {
  const olderSource = createSource([1])
  const pager = new EventPager([olderSource, createSource([2])])

  const page = pager.readPage(2)
  pager.cancel()
  await page

  expect(olderSource.readEvents).not.toHaveBeenCalled()
})
