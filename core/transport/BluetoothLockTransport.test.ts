import range from "lodash/range"

import { waitForResult } from "test/time"
import { expectLockError, LOCK_OPTIONS, TransportHarness } from "test/transport/TransportHarness"

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

function appendLogEntries({ lock }: TransportHarness, entryCount: number) {
  return lock.appendLogEntries(range(entryCount).map((index) => ({ at: index, action: "unlock" })))
}

async function createAdminHarness() {
  const harness = new TransportHarness()
  await harness.connectAsAdmin()
  return harness
}

describe("readLog", () => {
  test.each([23, 185, 517])("returns every entry once across pages at MTU %i", async (mtu) => {
    const harness = new TransportHarness({ mtu })
    const expectedEntries = appendLogEntries(harness, 60)
    await harness.connect()
    const logEntries = []
    let hasMore = true
    while (hasMore) {
      const page = await waitForResult(harness.transport.readLog(harness.bleId, logEntries.length))
      logEntries.push(...page.logEntries)
      hasMore = page.hasMore
    }
    expect(logEntries).toEqual(expectedEntries)
  })

  test("reports overwritten entries as a gap", async () => {
    const harness = new TransportHarness()
    appendLogEntries(harness, 1_005)
    await harness.connect()
    const page = await waitForResult(harness.transport.readLog(harness.bleId, 0))
    expect(page.hasGap).toBe(true)
  })
})

describe("admin requests", () => {
  test("changes only the given settings and reports the new status", async () => {
    const { transport, bleId, statuses } = await createAdminHarness()
    await waitForResult(transport.setSettings(bleId, { delayEnabled: true }))
    expect(statuses.at(-1)?.settings).toEqual({
      delayEnabled: true,
      delaySeconds: 30,
      openingTimeSeconds: 5,
    })
  })

  test("changes a PIN and keeps its leading zeros", async () => {
    const { transport, bleId, lock } = await createAdminHarness()
    const logEntry = await waitForResult(transport.setPin(bleId, "user", "0042"))
    expect(lock.pins.user).toBe("0042")
    expect(logEntry?.action).toBe("pin_change")
  })

  test("passes on the lock's refusal", async () => {
    const { transport, bleId } = await createAdminHarness()
    await expectLockError(transport.setPin(bleId, "user", LOCK_OPTIONS.adminPin), "pin_conflict")
  })

  test("refuses a malformed PIN without writing it or quoting it", async () => {
    const { transport, bleId, packets } = await createAdminHarness()
    packets.length = 0
    await expect(transport.setPin(bleId, "user", "123456789")).rejects.toMatchObject({
      code: "invalid_request",
      message: expect.not.stringContaining("123456789"),
    })
    await jest.advanceTimersByTimeAsync(1_000)
    expect(packets).toEqual([])
  })

  test("lists the grants of every page", async () => {
    const harness = new TransportHarness({ mtu: 23 })
    const labels = range(10).map((index) => `Phone ${index}`)
    labels.forEach((label) => harness.lock.provisionCredential("user", label))
    await harness.connectAsAdmin()
    const grants = await waitForResult(harness.transport.listGrants(harness.bleId))
    expect(grants.map(({ label }) => label)).toEqual([...labels, "Phone"])
  })

  test("revokes a listed grant", async () => {
    const harness = await createAdminHarness()
    const { transport, bleId, lock } = harness
    const lostCredential = lock.provisionCredential("user", "Lost phone")
    const grants = await waitForResult(transport.listGrants(bleId))
    await waitForResult(
      transport.revokeGrant(bleId, grants.find(({ isCaller }) => !isCaller)!.grantId),
    )
    await expectLockError(harness.startConnect(lostCredential), "unknown_credential")
  })

  test("refuses a malformed grant id", async () => {
    const { transport, bleId } = await createAdminHarness()
    await expectLockError(transport.revokeGrant(bleId, "xyz"), "invalid_request")
  })
})
