import { seedLock } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { launchAsAdmin } from "test/steps/adminSession"
import { waitForResult, waitUntil } from "test/time"

import { GrantListStore } from "./GrantListStore"

async function connectPhone(site, lock, deviceName) {
  const deviceInformation = { ...site.phone.deviceInformation, deviceName }
  const phone = site.addPhone(deviceName, { deviceInformation })
  seedLock(phone, lock, { name: "Door" })
  const app = await launchStores(phone)
  await app.waitUntilConnected(lock)
  return app
}

/** Connects a share that `credential` issues, so that the lock lists it. */
async function openShareSession(site, lock, credential, label) {
  const { lockTransport, gattClient } = site.addPhone(label)
  const claims = { shareEpoch: 0, afterSequence: 0, expiresAt: null, label }
  const share = lockTransport.createShareCredential(credential, claims)
  const bleId = gattClient.getBleId(lock.serial)
  const options = { serial: lock.serial, credential: share.credential, label }
  await waitForResult(lockTransport.connect(bleId, options))
  lockTransport.disconnect(bleId)
}

async function loadList({ app, model }) {
  const list = new GrantListStore(app.admin, model)
  await waitForResult(list.load())
  return list
}

function findGrant(list, label) {
  return list.grants.find((grant) => grant.label === label)
}

test("a full table of phones is listed, with this phone first", async () => {
  const setup = await launchAsAdmin()
  for (let index = 1; index < 50; index += 1) {
    setup.lock.provisionCredential("user", `Phone ${index}`)
  }

  const list = await loadList(setup)

  expect(list.phones).toHaveLength(50)
  expect(list.phones[0].isCaller).toBe(true)
})

test("a revoked phone loses access while others keep it", async () => {
  const setup = await launchAsAdmin()
  const { site, lock } = setup
  const revokedApp = await connectPhone(site, lock, "Alex")
  const otherApp = await connectPhone(site, lock, "Kim")
  const list = await loadList(setup)

  await waitForResult(list.revoke(findGrant(list, "Alex")))
  await waitUntil(() => revokedApp.getModel(lock).accessProblem !== null)

  expect(revokedApp.getModel(lock).accessProblem).toBe("revoked")
  expect(otherApp.getModel(lock)).toMatchObject({ connection: "connected", accessProblem: null })
})

test("revoking a phone removes its shares from the list, as the lock does", async () => {
  const setup = await launchAsAdmin()
  const { site, lock } = setup
  await openShareSession(site, lock, lock.provisionCredential("user", "Alex"), "Alex's crew")
  await openShareSession(site, lock, lock.provisionCredential("user", "Kim"), "Kim's crew")
  const list = await loadList(setup)

  await waitForResult(list.revoke(findGrant(list, "Alex")))

  expect(list.shares.map((share) => share.label)).toEqual(["Kim's crew"])
  expect(list.grants).toEqual((await loadList(setup)).grants)
})

test("an unanswered revocation stays listed until the next load", async () => {
  const setup = await launchAsAdmin()
  setup.lock.provisionCredential("user", "Alex")
  const list = await loadList(setup)
  setup.site.radio.dropAfterPackets(setup.lock.serial, "to_phone", 0)

  await waitForResult(list.revoke(findGrant(list, "Alex")))
  expect(list.unconfirmedGrant).toBe(findGrant(list, "Alex"))

  await waitForResult(list.load())
  expect(findGrant(list, "Alex")).toBeUndefined()
  expect(list.unconfirmedGrant).toBeNull()
})
