import { act, screen } from "@testing-library/react-native"

import { decodeShareText } from "core/sharing/shareUrl"
import { seedGroups, seedLock, seedSettings } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { advanceAppTime, press, renderApp, typeText } from "test/renderApp"
import { issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
  seedGroups(site.phone, [{ id: "van", name: "Van 1", parentId: null, sortOrder: 0 }])
})

function addGroupedLocks(count) {
  return site.addPairedLocks(count, { groupId: "van" })
}

async function openGroupShare() {
  await renderApp(site.phone)
  await press("Actions for Van 1")
  await press(/^Share group/)
}

describe("sharing", () => {
  test("names a lock that is left out, with the reason", async () => {
    addGroupedLocks(1)
    const gate = site.addPairedLock({ name: "Gate", groupId: "van", accessProblem: "revoked" })
    site.radio.setInRange(gate.serial, false)

    await openGroupShare()

    expect(screen.getByText(/^Gate: this phone has no access/)).toBeOnTheScreen()
  })

  test("refuses 26 locks, and splits them over two shares", async () => {
    addGroupedLocks(26)
    site.phone.gattClient.setBluetoothState("off")
    await openGroupShare()
    expect(screen.getByRole("button", { name: "Create share" })).toBeDisabled()

    await press("Choose locks")
    await press("Keep the first 25")
    await press("Done")
    await press("Create share")
    await press("Share message")
    expect(decodeShareText(site.phone.shareSheet.lastMessage)).toHaveLength(25)
    expect(screen.getByText(/too big for a QR code/)).toBeOnTheScreen()
    await press("Share the other lock")

    expect(screen.getByRole("group", { name: /^Lock 26/ })).toBeOnTheScreen()
  })

  test("says so if there is no mail app", async () => {
    addGroupedLocks(1)
    site.phone.shareSheet.hasMailApp = false
    await openGroupShare()
    await press("Create share")

    await press("Email")

    expect(screen.getByText(/This phone has no mail app/)).toBeOnTheScreen()
  })

  test("stays usable if the share sheet never settles", async () => {
    addGroupedLocks(1)
    site.phone.shareSheet.shareText = () => new Promise(() => undefined)
    await openGroupShare()
    await press("Create share")

    await press("Share message")

    expect(screen.getByRole("button", { name: "Share message" })).toBeEnabled()
  })
})

describe("importing", () => {
  let urls, crewPhone
  beforeEach(async () => {
    const locks = addGroupedLocks(2)
    const office = await launchStores(site.phone)
    const shares = await Promise.all(locks.map((lock) => issueShare(office, [lock])))
    urls = shares.map(({ url }) => url)
    office.launcher.stop()
    crewPhone = site.addPhone("crew")
  })

  async function openUrl(url) {
    act(() => crewPhone.incomingUrls.openUrl(url))
    await advanceAppTime(300)
  }

  test("opens from a link at cold start", async () => {
    crewPhone.incomingUrls.openUrl(urls[0])

    await renderApp(crewPhone)

    expect(screen.getByRole("heading", { name: "Lock 1" })).toBeOnTheScreen()
  })

  test("holds a link until the app lock has passed", async () => {
    seedSettings(crewPhone, { appLock: true })
    Object.assign(crewPhone.deviceAuthentication, { isEnrolled: true, scriptedResult: null })
    await renderApp(crewPhone)
    await openUrl(urls[0])
    expect(screen.queryByText("Lock 1", { includeHiddenElements: true })).not.toBeOnTheScreen()

    crewPhone.deviceAuthentication.answerPrompt("success")
    await advanceAppTime(300)

    expect(screen.getByRole("heading", { name: "Lock 1" })).toBeOnTheScreen()
  })

  test("shows a second link in place of the first", async () => {
    await renderApp(crewPhone)
    await openUrl(urls[0])

    await openUrl(urls[1])

    expect(screen.getByRole("heading", { name: "Lock 2" })).toBeOnTheScreen()
    expect(screen.queryByText("Lock 1")).not.toBeOnTheScreen()
  })

  test("says which lock would lose its PIN access", async () => {
    await renderApp(site.phone)
    act(() => site.phone.incomingUrls.openUrl(urls[0]))
    await advanceAppTime(300)

    await press(/^Update Lock 1/, { role: "switch" })

    expect(screen.getByRole("switch", { name: /Lock 1.*lose your PIN access/ })).toBeChecked()
  })

  test("explains a truncated link", async () => {
    await renderApp(crewPhone)

    await openUrl(urls[0].slice(0, -20))

    expect(screen.getByText("This share is incomplete. Ask for it again.")).toBeOnTheScreen()
  })

  test("keeps typed text that holds no share", async () => {
    await renderApp(crewPhone)
    await press("Paste a share link")

    typeText("Share message", "Hello")
    await press("Continue")

    expect(screen.getByText(/^No share found/)).toBeOnTheScreen()
    expect(screen.getByDisplayValue("Hello")).toBeOnTheScreen()
  })
})

describe("revoking", () => {
  async function revokeGroupShare() {
    await openGroupShare()
    typeText("Who it's for (optional)", "Alex")
    await press("Create share")
    await press("Shares I issued")
    await press(/^Alex/)
    await press("Revoke")
    await press("Revoke share", { settleMs: 10_000 })
  }

  test("counts the confirmed locks and names those that remain", async () => {
    const locks = addGroupedLocks(5)
    locks.slice(3).forEach(({ serial }) => site.radio.setInRange(serial, false))

    await revokeGroupShare()

    expect(screen.getByText("Revoked on 3 of 5 locks")).toBeOnTheScreen()
    expect(screen.getAllByRole("group", { name: /^Lock [45], Still opens/ })).toHaveLength(2)
    expect(screen.queryByRole("button", { name: "Remove from list" })).not.toBeOnTheScreen()
  })

  test("counts a pending revocation in Settings", async () => {
    const [lock] = addGroupedLocks(1)
    site.radio.setInRange(lock.serial, false)
    await revokeGroupShare()

    await press("Back")
    await press("Back")
    await press("Done")
    await press("Settings", { role: "tab" })

    expect(screen.getByText("1 waiting to be revoked")).toBeOnTheScreen()
  })

  test("lists a share that has ended apart from current ones", async () => {
    addGroupedLocks(1)
    await revokeGroupShare()

    await press("Back")

    expect(screen.getByRole("heading", { name: "Ended · 1" })).toBeOnTheScreen()
    expect(screen.queryByRole("heading", { name: /^Current/ })).not.toBeOnTheScreen()
  })

  test("lets a share that has ended everywhere be removed", async () => {
    addGroupedLocks(1)
    await revokeGroupShare()

    await press("Remove from list")
    await press("Remove")

    expect(screen.getByText("No shares yet")).toBeOnTheScreen()
  })

  test("points to Who has access if this phone's credential has changed", async () => {
    const [lock] = addGroupedLocks(1)
    const office = await launchStores(site.phone)
    await issueShare(office, [lock], { recipient: "Alex" })
    office.launcher.stop()
    seedLock(site.phone, lock, { name: "Lock 1" })
    await renderApp(site.phone)
    await press("Settings", { role: "tab" })
    await press("Shares I issued")
    await press(/^Alex.*Can't revoke from here/)

    await press(/Who has access/)

    expect(screen.getByLabelText("Admin PIN")).toBeOnTheScreen()
  })
})
