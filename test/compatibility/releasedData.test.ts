import { FakeCredentialStorage } from "dev/fakes/FakeCredentialStorage"
import { FakeKeyValueStorage } from "dev/fakes/FakeKeyValueStorage"
import release from "dev/fixtures/release-1.0.0.json"
import { launchStores } from "test/launchStores"
import { TestSite } from "test/TestSite"

describe("data written by version 1.0.0", () => {
  let app

  beforeEach(async () => {
    const phone = new TestSite().addPhone("upgraded", {
      keyValueStorage: new FakeKeyValueStorage(release.keyValueStorage),
      credentialStorage: new FakeCredentialStorage(release.credentialStorage),
    })
    app = await launchStores(phone)
  })

  function getStoredData(entries, key) {
    return JSON.parse(entries[key]).data
  }

  test("has both locks with every field", () => {
    const keys = Object.keys(release.keyValueStorage).filter((key) => key.startsWith("lock:"))
    const records = keys.map((key) => getStoredData(release.keyValueStorage, key))

    expect(records.map(({ id }) => app.locks.getById(id).record)).toMatchObject(records)
  })

  test.each(Object.keys(release.credentialStorage))("has the credential of %s", async (lockId) => {
    const { credential } = getStoredData(release.credentialStorage, lockId)

    expect(await app.credentials.getCredential(app.locks.getById(lockId))).toBe(credential)
  })

  test("has its activity", async () => {
    const { id } = app.locks.all.find(({ record }) => record.name === "Side door")

    expect(await app.activity.getEvents(id)).toMatchObject([{ action: "unlock", result: "ok" }])
  })

  test("has its groups", () => {
    expect(app.groups.all).toMatchObject(getStoredData(release.keyValueStorage, "groups"))
  })

  test("has its issued share", () => {
    expect(app.issuedShares.all).toMatchObject([{ recipient: "Courier" }])
  })

  test("has its settings", () => {
    expect(app.settings.values).toMatchObject(getStoredData(release.keyValueStorage, "settings"))
  })

  test("has a share link that still opens", () => {
    expect(app.shareImport.parseShare(release.shareUrl)).toMatchObject([{ name: "Yard gate" }])
  })
})
