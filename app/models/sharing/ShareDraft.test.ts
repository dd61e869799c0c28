import { buildMailtoUrl } from "core/sharing/mailtoUrl"
import { decodeShareText } from "core/sharing/shareUrl"
import { launchStores } from "test/launchStores"
import { importShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"

import { ShareDraft } from "./ShareDraft"
import { composeShareMessage } from "./shareTexts"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

function createDraft(app, groupId = null) {
  const lockIds = app.locks.all.map(({ id }) => id)
  return new ShareDraft(app, lockIds, groupId)
}

test("shared locks and locks without access are left out", async () => {
  const shareable = site.addPairedLock()
  site.addPairedLock({ addedVia: "share" })
  site.addPairedLock({ accessProblem: "revoked" })
  const draft = createDraft(await launchStores(site.phone))

  await draft.createShare()

  expect(draft.excludedLocks).toHaveLength(2)
  expect(decodeShareText(draft.createdShare.url)).toMatchObject([{ serial: shareable.serial }])
})

test("26 locks are invalid until one is deselected", async () => {
  site.addPairedLocks(26)
  const draft = createDraft(await launchStores(site.phone))
  expect(draft.isValid).toBe(false)

  draft.toggleLock(draft.shareableLocks[0])

  expect(draft.isValid).toBe(true)
})

test("an empty selection is invalid", async () => {
  site.addPairedLock()
  const draft = createDraft(await launchStores(site.phone))

  draft.toggleLock(draft.shareableLocks[0])

  expect(draft.isValid).toBe(false)
})

test("a blank sharer and a long recipient each have an error", async () => {
  site.addPairedLock()
  const draft = createDraft(await launchStores(site.phone))

  draft.setFields({ sharer: " ", recipient: "x".repeat(31) })

  expect(draft.sharerError).toBe("Enter a name.")
  expect(draft.recipientError).toBe("Use 30 characters or fewer.")
})

test("the sharer is saved as the phone's label", async () => {
  site.addPairedLock()
  const app = await launchStores(site.phone)
  const draft = createDraft(app)

  draft.setFields({ sharer: " Head office " })
  await draft.createShare()

  expect(app.settings.values.userLabel).toBe("Head office")
})

test("no link exists if the record that can revoke it is not stored", async () => {
  site.addPairedLock()
  const draft = createDraft(await launchStores(site.phone))
  site.phone.keyValueStorage.faults.failAll("write")

  await expect(draft.createShare()).rejects.toMatchObject({ code: "write_failed" })

  expect(draft.createdShare).toBeNull()
})

test.each(["Zoë’s café", "🚐 Van 🔧", `"Bob" & 'Sons'`, "100%25 + 5% $&", "Two\nlines", "=1+1"])(
  "the name %j survives storage, the link and the mail draft",
  async (name) => {
    const lock = site.addPairedLock({ name })
    const office = await launchStores(site.phone)
    const draft = createDraft(office, await office.groups.create(name, null))
    draft.setFields({ sharer: name, recipient: name })
    await draft.createShare()
    const { subject, body } = composeShareMessage(draft.createdShare, name, {
      formatDateTime: String,
    })
    const mailBody = new URL(buildMailtoUrl(subject, body)).searchParams.get("body")
    const crew = await launchStores(site.addPhone("crew"))

    await importShare(crew, mailBody)

    expect(mailBody.replaceAll("\r\n", "\n")).toContain(`${name} shared ${name} with you`)
    expect(decodeShareText(mailBody)[0].sharer).toBe(name)
    expect(crew.getModel(lock).record.name).toBe(name)
    expect(crew.groups.all[0].name).toBe(name)
    office.launcher.stop()
    expect((await launchStores(site.phone)).issuedShares.all[0].recipient).toBe(name)
  },
)
