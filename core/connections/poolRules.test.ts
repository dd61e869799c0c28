import { getNextPoolStep, type PoolEntry, type PoolLimits, SYNC_INTERVAL_MS } from "./poolRules"

const OPEN = { linkState: "open" } as const
const OPENING = { linkState: "opening" } as const
const LEASED = { isLeased: true }
const SYNC_DUE = { syncAgeMs: SYNC_INTERVAL_MS }

/** The locks are named "a", "b" and so on, most recently used first. The pool has three slots. */
function getStep(fieldsByRank: Partial<PoolEntry>[], limits: Partial<PoolLimits> = {}) {
  const entries = fieldsByRank.map((fields, index): PoolEntry => ({
    lockId: "abcde".charAt(index),
    linkState: "closed",
    isAdvertising: true,
    isConnectable: true,
    isLeased: false,
    isWatched: false,
    isSyncing: false,
    syncAgeMs: 0,
    lastUsedAt: -index,
    ...fields,
  }))
  const step = getNextPoolStep(entries, { capacity: 3, isAutoConnectEnabled: true, ...limits })
  return step && `${step.type} ${step.lockId}`
}

describe("automatic connections", () => {
  test("a watched lock precedes a more recently used one", () => {
    expect(getStep([{}, { isWatched: true }])).toBe("connect b")
  })

  test("a lock in backoff is skipped", () => {
    expect(getStep([{ isConnectable: false }, {}])).toBe("connect b")
  })

  test("only one attempt runs at a time", () => {
    expect(getStep([OPENING, {}])).toBeNull()
  })

  test("none starts while they are disabled", () => {
    expect(getStep([{}], { isAutoConnectEnabled: false })).toBeNull()
  })

  test("the last slot goes to the lock with the oldest sync", () => {
    expect(getStep([OPEN, OPEN, SYNC_DUE, { syncAgeMs: Infinity }])).toBe("connect d")
  })

  test("the last slot is freed when another lock is due", () => {
    expect(getStep([OPEN, OPEN, OPEN, SYNC_DUE])).toBe("disconnect c")
  })

  test("the last slot is not freed during a sync", () => {
    expect(getStep([OPEN, OPEN, { ...OPEN, isSyncing: true }, SYNC_DUE])).toBeNull()
  })
})

describe("leases", () => {
  test("a leased lock connects first", () => {
    expect(getStep([{}, LEASED])).toBe("connect b")
  })

  test("a full pool evicts its least recently used idle connection", () => {
    expect(getStep([OPEN, OPEN, { ...OPEN, ...LEASED }, LEASED])).toBe("disconnect b")
  })

  test("a leased connection is never evicted", () => {
    const leasedOpen = { ...OPEN, ...LEASED }

    expect(getStep([leasedOpen, leasedOpen, leasedOpen, LEASED])).toBeNull()
  })

  test("an automatic attempt is cancelled for a waiting user", () => {
    expect(getStep([OPENING, LEASED])).toBe("disconnect a")
  })

  test("an attempt to an absent lock is cancelled for one that advertises", () => {
    expect(getStep([{ ...OPENING, ...LEASED, isAdvertising: false }, LEASED])).toBe("disconnect a")
  })

  test("a third attempt waits", () => {
    const leasedOpening = { ...OPENING, ...LEASED }

    expect(getStep([leasedOpening, leasedOpening, LEASED])).toBeNull()
  })
})

test("a reduced capacity closes the least recently used connection", () => {
  expect(getStep([OPEN, OPEN, OPEN], { capacity: 2 })).toBe("disconnect c")
})
