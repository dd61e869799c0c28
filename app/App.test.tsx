import { act, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { seedSettings } from "dev/fixtures/seedPhone"
import { advanceAppTime, press, renderApp } from "test/renderApp"
import { TestSite } from "test/TestSite"

let site: TestSite
beforeEach(() => {
  site = new TestSite()
})

async function renderInBackground({ appLock }: { appLock: boolean }) {
  seedSettings(site.phone, { appLock })
  site.phone.deviceAuthentication.isEnrolled = true
  site.addPairedLock({ name: "Side door" })
  await renderApp(site.phone)
  act(() => site.phone.appState.setStatus("background"))
  await advanceAppTime(1_000)
}

test("the app lock covers the screens while the app is in the background", async () => {
  await renderInBackground({ appLock: true })

  expect(screen.queryByText("Side door")).toBeNull()
})

test("a return within 60 s removes the cover", async () => {
  await renderInBackground({ appLock: true })

  act(() => site.phone.appState.setStatus("active"))
  await advanceAppTime(0)

  expect(screen.getByText("Side door")).toBeVisible()
})

test("nothing is covered in the background while the app lock is off", async () => {
  await renderInBackground({ appLock: false })

  expect(screen.getByText("Side door")).toBeVisible()
})

test("an open sheet does not hide the screen that an incoming link opens", async () => {
  site.addPairedLock({ name: "Side door" })
  await renderApp(site.phone)
  await press("Actions for Ungrouped")

  act(() => site.phone.incomingUrls.openUrl("digitallockcontrol://share/1/invalid/end"))
  await advanceAppTime(1_000)

  expect(screen.queryByText("Unlock all")).toBeNull()
  expect(screen.getByRole("button", { name: "Back" })).toBeVisible()
})

test("a screen below the current one announces nothing", async () => {
  site.addPairedLock({ name: "Side door" }).setJammed(true)
  await renderApp(site.phone)
  await advanceAppTime(4_000)
  await press(/^Side door, /)
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()

  await press("Unlock", { settleMs: 6_000 })

  const failures = announce.mock.calls.filter(([message]) => message.startsWith("Couldn't unlock"))
  expect(failures).toHaveLength(1)
})
