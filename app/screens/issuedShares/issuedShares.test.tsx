import { screen } from "@testing-library/react-native"

import { seedLock } from "dev/fixtures/seedPhone"
import { launchStores, stopAllApps } from "test/launchStores"
import { advanceAppTime, press, renderApp } from "test/renderApp"
import { importShare, issueShare } from "test/steps/sharing"
import { TestSite } from "test/TestSite"
import { waitForResult } from "test/time"

let site: TestSite
let lock, admin
beforeEach(async () => {
  site = new TestSite()
  lock = site.addPairedLock({ name: "Side door", credentialLevel: "admin" })
  const office = await launchStores(site.phone)
  const { url } = await issueShare(office, [lock], { recipient: "Alex" })
  office.launcher.stop()

  const crew = await launchStores(site.addPhone("crew"))
  await importShare(crew, url)
  await crew.waitUntilConnected(lock)

  const adminPhone = site.addPhone("admin")
  seedLock(adminPhone, lock, { name: "Side door" })
  admin = await launchStores(adminPhone)
  await waitForResult(admin.admin.signIn(admin.getModel(lock), lock.pins.admin))
})

async function openShareOnIssuingPhone() {
  stopAllApps()
  await renderApp(site.phone)
  await advanceAppTime(3_000)
  await press("Settings", { role: "tab" })
  await press(/^Shares I issued/)
  await press(/^Alex/)
}

function changePin(level) {
  return waitForResult(admin.admin.changePin(admin.getModel(lock), level, "50505050"))
}

function expectNoClaimOfAccess() {
  expect(screen.getByText("Issued")).toBeOnTheScreen()
  expect(screen.getByText("Opens unless an admin has ended it")).toBeOnTheScreen()
}

describe("a share that another phone", () => {
  test("has revoked is shown only as issued", async () => {
    const model = admin.getModel(lock)
    const grants = await waitForResult(admin.admin.listGrants(model))
    const grant = grants.find(({ label }) => label === "Alex")
    await waitForResult(admin.admin.revokeGrant(model, grant))

    await openShareOnIssuingPhone()

    expectNoClaimOfAccess()
  })

  test("has ended with a user PIN change is shown only as issued while out of range", async () => {
    await changePin("user")
    site.radio.setInRange(lock.serial, false)

    await openShareOnIssuingPhone()

    expectNoClaimOfAccess()
  })

  test("has ended with a user PIN change is shown as ended after a connection", async () => {
    await changePin("user")

    await openShareOnIssuingPhone()

    expect(screen.getByText("Ended when the user PIN changed")).toBeOnTheScreen()
  })

  test("has ended with its issuer's access is shown as uncertain", async () => {
    await changePin("admin")

    await openShareOnIssuingPhone()

    expect(screen.getByText(/^May still open/)).toBeOnTheScreen()
  })
})
