import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants"

import { decodeShareText, encodeShareUrl } from "core/sharing/shareUrl"
import { createSharePayloads } from "test/builders/sharePayloads"
import { launchStores } from "test/launchStores"
import { importShare, issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

/** Sets the lock's clock, then returns the URL of a share that expires in one minute. */
async function issueExpiringShare(lock) {
  const office = await launchStores(site.phone)
  await office.waitUntilConnected(lock)
  site.phone.clock.wallTimeOffsetMs = millisecondsInMinute - millisecondsInDay
  const { url } = await issueShare(office, [lock])
  office.launcher.stop()
  return url
}

test("one message gives a second phone a working group of 5 locks", async () => {
  const locks = site.addPairedLocks(5)
  const { url } = await issueShare(await launchStores(site.phone), locks, { groupName: "Van 1" })
  const crew = await launchStores(site.addPhone("crew"))

  await importShare(crew, url)
  const [group] = crew.groups.all
  for (const lock of crew.groups.getDirectLocks(group.id)) {
    await waitForResult(crew.commands.send(lock, "unlock"))
  }

  expect(group.name).toBe("Van 1")
  expect(locks.map((lock) => lock.state)).toEqual(Array(5).fill("unlocked"))
})

test("a share is issued and imported with Bluetooth off on both phones", async () => {
  const lock = site.addPairedLock()
  const crewPhone = site.addPhone("crew")
  site.phone.gattClient.setBluetoothState("off")
  crewPhone.gattClient.setBluetoothState("off")
  const { url } = await issueShare(await launchStores(site.phone), [lock])
  const crew = await launchStores(crewPhone)

  await importShare(crew, url)

  expect(crew.getModel(lock).record).toMatchObject({ addedVia: "share", state: "unknown" })
})

test("a link without a share credential is incomplete", async () => {
  const crew = await launchStores(site.phone)

  expect(() => crew.shareImport.parseShare(encodeShareUrl(createSharePayloads(1)))).toThrow(
    expect.objectContaining({ code: "incomplete" }),
  )
})

test("an imported lock shows that its share has expired from the end time", async () => {
  const lock = site.addPairedLock()
  const url = await issueExpiringShare(lock)
  const crew = await launchStores(site.addPhone("crew"))
  await importShare(crew, url)

  await advanceTime(millisecondsInMinute)

  expect(crew.getModel(lock).accessProblem).toBe("share_expired")
})

describe("the lock refuses an expired share", () => {
  test("whose payload was re-encrypted with a later expiry", async () => {
    const lock = site.addPairedLock()
    const payloads = decodeShareText(await issueExpiringShare(lock))
    await advanceTime(millisecondsInMinute)
    const crew = await launchStores(site.addPhone("crew"))

    await importShare(crew, encodeShareUrl([{ ...payloads[0], expiresAt: null }]))
    await waitForResult(crew.commands.send(crew.getModel(lock), "unlock"))

    expect(crew.getModel(lock).accessProblem).toBe("share_expired")
    expect(lock.state).toBe("locked")
  })

  test("on a phone whose clock was set back", async () => {
    const lock = site.addPairedLock()
    const url = await issueExpiringShare(lock)
    await advanceTime(millisecondsInMinute)
    const crewPhone = site.addPhone("crew")
    crewPhone.clock.wallTimeOffsetMs = -millisecondsInDay
    const crew = await launchStores(crewPhone)

    await importShare(crew, url)
    await waitForResult(crew.commands.send(crew.getModel(lock), "unlock"))

    expect(crew.getModel(lock).accessProblem).toBe("share_expired")
    expect(lock.state).toBe("locked")
  })
})
