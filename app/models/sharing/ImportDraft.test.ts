import { millisecondsInDay } from "date-fns/constants"
import times from "lodash/times"

import { MAX_GROUP_COUNT } from "core/groups/group"
import { MAX_LOCK_COUNT } from "core/locks/lock"
import { createLockRecord } from "core/locks/lockRecords"
import { seedGroups } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { createImportDraft, importShare, issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site, locks, office, crewPhone
beforeEach(async () => {
  site = new TestSite()
  locks = site.addPairedLocks(2)
  office = await launchStores(site.phone)
  crewPhone = site.addPhone("crew")
})

async function issueGroupShare(input = {}) {
  return (await issueShare(office, locks, { groupName: "Van 1", ...input })).url
}

describe("the shared group", () => {
  test("reuses a group of that name, whatever its case", async () => {
    const crew = await launchStores(crewPhone)
    const groupId = await crew.groups.create("van 1", null)

    await importShare(crew, await issueGroupShare())

    expect(crew.groups.all).toHaveLength(1)
    expect(crew.groups.getDirectLocks(groupId)).toHaveLength(2)
  })

  test("is not created if the user declines it", async () => {
    const crew = await launchStores(crewPhone)
    const draft = createImportDraft(crew, await issueGroupShare())

    draft.setFields({ shouldCreateGroup: false })
    await draft.importShare()

    expect(crew.groups.all).toEqual([])
    expect(crew.groups.getDirectLocks(null)).toHaveLength(2)
  })

  test("is not created if every lock is already present", async () => {
    await importShare(office, await issueGroupShare())

    expect(office.groups.all).toEqual([])
  })

  test("is not offered at the group limit", async () => {
    const createGroup = (index) => ({
      id: `g${index}`,
      name: "Site",
      parentId: null,
      sortOrder: index,
    })
    seedGroups(crewPhone, times(MAX_GROUP_COUNT, createGroup))
    const crew = await launchStores(crewPhone)

    await importShare(crew, await issueGroupShare())

    expect(crew.groups.getDirectLocks(null)).toHaveLength(2)
  })
})

describe("no lock and no group is added", () => {
  async function expectRefusal(crew, draft, code) {
    const lockCount = crew.locks.all.length
    await expect(draft.importShare()).rejects.toMatchObject({ code })
    expect(crew.locks.all).toHaveLength(lockCount)
    expect(crew.groups.all).toEqual([])
  }

  test("if the keychain fails", async () => {
    const crew = await launchStores(crewPhone)
    const draft = createImportDraft(crew, await issueGroupShare())

    crewPhone.credentialStorage.faults.failNext("write")

    await expectRefusal(crew, draft, "write_failed")
  })

  test("if the share expires during the review", async () => {
    const crew = await launchStores(crewPhone)
    const draft = createImportDraft(crew, await issueGroupShare())

    crewPhone.clock.wallTimeOffsetMs = millisecondsInDay

    await expectRefusal(crew, draft, "share_expired")
  })

  test("if the locks would exceed the lock limit", async () => {
    const crew = await launchStores(crewPhone)
    const access = {
      credentialId: "",
      credentialLevel: "user",
      addedVia: "pin",
      shareExpiresAt: null,
    }
    await crew.locks.add(
      times(MAX_LOCK_COUNT - 1, (index) => {
        const identity = { serial: String(index), model: "DLC-200", name: "Door", groupId: null }
        return {
          record: createLockRecord(identity, access, 0),
          credential: { credential: "c", access },
        }
      }),
    )

    await expectRefusal(crew, createImportDraft(crew, await issueGroupShare()), "too_many_locks")
  })
})

describe("a lock that is already present", () => {
  test("keeps its PIN access by default", async () => {
    await importShare(office, await issueGroupShare())

    expect(office.getModel(locks[0]).isShared).toBe(false)
  })

  test("takes the share instead of its PIN access if the user chooses", async () => {
    const draft = createImportDraft(office, await issueGroupShare())

    draft.toggleUpdate(draft.presentLocks[0])
    expect(draft.replacesPinAccess).toBe(true)
    await draft.importShare()

    expect(locks.map((lock) => office.getModel(lock).isShared)).toEqual([true, false])
  })

  test.each([
    ["takes a longer share", 1, 7],
    ["keeps its longer share", 7, 1],
  ])("%s by default", async (_, firstExpiryDays, secondExpiryDays) => {
    const crew = await launchStores(crewPhone)
    await importShare(crew, await issueGroupShare({ expiryDays: firstExpiryDays }))

    await importShare(crew, await issueGroupShare({ expiryDays: secondExpiryDays }))

    expect(crew.getModel(locks[0]).record.shareExpiresAt).toBe(Date.now() + 7 * millisecondsInDay)
  })

  test("keeps its share by default when an older, longer one is pasted", async () => {
    const crew = await launchStores(crewPhone)
    const olderUrl = await issueGroupShare({ expiryDays: null })
    await advanceTime(1_000)
    await importShare(crew, await issueGroupShare({ expiryDays: 7 }))

    expect(createImportDraft(crew, olderUrl).outcome).toBe("keep")
  })

  test("is updated in the same step that adds the other locks", async () => {
    const crew = await launchStores(crewPhone)
    await importShare(crew, (await issueShare(office, [locks[0]])).url)

    await importShare(crew, await issueGroupShare({ expiryDays: null }))

    expect(crew.locks.all.map(({ record }) => record.shareExpiresAt)).toEqual([null, null])
  })

  test("works again with a shorter share after its access ended", async () => {
    const crew = await launchStores(crewPhone)
    const { share, url } = await issueShare(office, locks, { expiryDays: null })
    await importShare(crew, url)
    await office.issuedShares.revoke(share)
    await waitUntil(() => crew.getModel(locks[0]).accessProblem === "revoked")

    await importShare(crew, await issueGroupShare())
    await waitForResult(crew.commands.send(crew.getModel(locks[0]), "unlock"))

    expect(locks[0].state).toBe("unlocked")
  })
})
