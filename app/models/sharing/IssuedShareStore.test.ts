import { millisecondsInDay } from "date-fns/constants"

import { GrantListStore } from "app/models/admin/GrantListStore"
import { decodeShareText } from "core/sharing/shareUrl"
import { LockError } from "core/transport/LockError"
import { launchStores } from "test/launchStores"
import { importShare, issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult, waitUntil } from "test/time"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function getState(app, share) {
  return app.issuedShares.getState(app.issuedShares.findById(share.id))
}

function getStatuses(app, share) {
  return getState(app, share).locks.map(({ status }) => status)
}

async function revokeAndWait(app, share) {
  await app.issuedShares.revoke(share)
  await waitUntil(() => getState(app, share).status === "revoked")
}

async function launchRecipient(phoneId, url) {
  const app = await launchStores(site.addPhone(phoneId))
  await importShare(app, url)
  return app
}

function setInRange(locks, isInRange) {
  locks.forEach(({ serial }) => site.radio.setInRange(serial, isInRange))
}

describe("a revoked share", () => {
  test("is refused although it was never used", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share, url } = await issueShare(office, [lock])
    await revokeAndWait(office, share)

    const crew = await launchRecipient("crew", url)
    const outcome = await waitForResult(crew.commands.send(crew.getModel(lock), "unlock"))

    expect(outcome).toEqual({ result: "failed", reason: "access_ended" })
    expect(lock.state).toBe("locked")
  })

  test("ends the access of a phone that is connected with it", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share, url } = await issueShare(office, [lock])
    const crew = await launchRecipient("crew", url)
    await crew.waitUntilConnected(lock)

    await revokeAndWait(office, share)
    await advanceTime(10_000)

    expect(crew.getModel(lock).accessProblem).toBe("revoked")
  })

  test("leaves other shares of the lock working", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const revoked = await issueShare(office, [lock])
    const kept = await issueShare(office, [lock])
    await revokeAndWait(office, revoked.share)

    const crew = await launchRecipient("crew", kept.url)
    await waitForResult(crew.commands.send(crew.getModel(lock), "unlock"))

    expect(lock.state).toBe("unlocked")
    expect(getState(office, kept.share).status).toBe("active")
  })
})

describe("a revocation", () => {
  test("counts only the locks that have confirmed it", async () => {
    const locks = site.addPairedLocks(3)
    setInRange(locks.slice(2), false)
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, locks)

    await office.issuedShares.revoke(share)
    await advanceTime(30_000)

    expect(getStatuses(office, share)).toEqual(["revoked", "revoked", "revocation_pending"])
    expect(getState(office, share).status).toBe("revocation_pending")
  })

  test("stays pending while the lock's response is missing", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])
    await office.waitUntilConnected(lock)
    site.radio.setResponseDelay(lock.serial, 60_000)

    await office.issuedShares.revoke(share)
    await advanceTime(20_000)

    expect(getState(office, share).status).toBe("revocation_pending")
  })

  test.each([1, 20])("for %i locks survives a restart and is delivered later", async (count) => {
    const locks = site.addPairedLocks(count)
    setInRange(locks, false)
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, locks)
    await office.issuedShares.revoke(share)
    office.launcher.stop()

    const restarted = await launchStores(site.phone)
    expect(getState(restarted, share).status).toBe("revocation_pending")
    setInRange(locks, true)
    await advanceTime(60_000)

    expect(getStatuses(restarted, share)).toEqual(Array(count).fill("revoked"))
  })

  test("reaches 20 recently synced locks without waiting for the sync interval", async () => {
    const locks = site.addPairedLocks(20)
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, locks)
    await advanceTime(45_000)

    await office.issuedShares.revoke(share)
    await advanceTime(45_000)

    expect(getStatuses(office, share)).toEqual(Array(20).fill("revoked"))
  })

  describe("whose confirmation cannot be stored", () => {
    let lock, office, share
    beforeEach(async () => {
      lock = site.addPairedLock()
      office = await launchStores(site.phone)
      share = (await issueShare(office, [lock])).share
      await office.issuedShares.revoke(share)
      site.phone.keyValueStorage.faults.failAll("write")
      await advanceTime(30_000)
    })

    test("is sent once", () => {
      expect(lock.logEntries).toHaveLength(1)
    })

    test("is stored by the retry", async () => {
      site.phone.keyValueStorage.faults.clear()
      await advanceTime(10_000)
      office.launcher.stop()

      expect(getState(await launchStores(site.phone), share).status).toBe("revoked")
    })
  })

  test("is delivered although the phone's clock is past the share's expiry", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock], { expiryDays: 1 })
    site.phone.clock.wallTimeOffsetMs = 2 * millisecondsInDay

    await office.issuedShares.revoke(share)
    await advanceTime(5_000)

    expect(getState(office, share).status).toBe("revoked")
  })

  test("that a full lock refuses stays pending and is not repeated in that session", async () => {
    const lock = site.addPairedLock()
    const revokeShare = jest.spyOn(site.phone.lockTransport, "revokeShare")
    revokeShare.mockRejectedValue(new LockError("table_full", "the share table is full"))
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])

    await office.issuedShares.revoke(share)
    await advanceTime(120_000)

    expect(getState(office, share).status).toBe("revocation_pending")
    expect(getState(office, share).locks).toMatchObject([{ isRevocationRefused: true }])
    expect(revokeShare).toHaveBeenCalledTimes(1)
  })

  test("that cannot be stored rejects and leaves the share active", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])
    site.phone.keyValueStorage.faults.failAll("write")

    await expect(office.issuedShares.revoke(share)).rejects.toMatchObject({ code: "write_failed" })

    expect(getState(office, share).status).toBe("active")
  })
})

describe("revoking a share's grant", () => {
  /** Issues a share without expiry to each of `recipients`, and revokes the first one's grant. */
  async function revokeFirstGrant(recipients) {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const created = await Promise.all(
      recipients.map((recipient) => issueShare(office, [lock], { recipient, expiryDays: null })),
    )
    await (await launchRecipient("crew", created[0].url)).waitUntilConnected(lock)
    const model = office.getModel(lock)
    await waitForResult(office.admin.signIn(model, lock.pins.admin))
    const list = new GrantListStore(office.admin, model)
    await waitForResult(list.load())
    await waitForResult(list.revoke(list.shares[0]))
    return created.map(({ share }) => getState(office, share).status)
  }

  test.each([
    ["Sam", "Kim", ""],
    ["", "Kim", "Sam"],
  ])("marks only the share for %j as revoked", async (...recipients) => {
    expect(await revokeFirstGrant(recipients)).toEqual(["revoked", "active", "active"])
  })

  test("marks neither of two shares that the grant cannot tell apart", async () => {
    expect(await revokeFirstGrant(["Sam", "Sam"])).toEqual(["active", "active"])
  })
})

describe("a share's status", () => {
  test("is not_revocable after the issuing credential is replaced", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])
    const credential = lock.provisionCredential("user", "Office")
    const credentialId = site.phone.lockTransport.getCredentialId(credential)

    await office.credentials.replaceCredential(office.getModel(lock), {
      credential,
      access: { credentialId, credentialLevel: "user", addedVia: "pin", shareExpiresAt: null },
    })

    expect(getState(office, share).status).toBe("not_revocable")
  })

  test("is not_revocable, and keeps the lock's name, after the lock is removed", async () => {
    const lock = site.addPairedLock({ name: "Side door" })
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])

    await office.locks.remove(office.getModel(lock))

    expect(getState(office, share).locks).toMatchObject([
      { name: "Side door", status: "not_revocable" },
    ])
  })

  test("is expired from its end time", async () => {
    const lock = site.addPairedLock()
    const office = await launchStores(site.phone)
    const { share } = await issueShare(office, [lock])

    site.phone.clock.wallTimeOffsetMs = millisecondsInDay

    expect(getState(office, share).status).toBe("expired")
  })
})

test("nothing stored on the issuing phone contains the link or its credential", async () => {
  const lock = site.addPairedLock()
  const office = await launchStores(site.phone)

  const { share, url } = await issueShare(office, [lock])

  const { keyValueStorage, credentialStorage } = site.phone
  const storedText = [...keyValueStorage.entries, ...credentialStorage.entries].join()
  const [{ credential }] = decodeShareText(url)
  expect(storedText).toContain(share.id)
  expect(storedText).not.toContain(credential.slice(-40))
  for (const part of url.split("/").at(-2).split(".")) {
    expect(storedText).not.toContain(part)
  }
})

test("a removed share stays removed after a restart", async () => {
  const lock = site.addPairedLock()
  const office = await launchStores(site.phone)
  const { share } = await issueShare(office, [lock])

  await office.issuedShares.remove(share)
  office.launcher.stop()

  expect((await launchStores(site.phone)).issuedShares.all).toEqual([])
})
