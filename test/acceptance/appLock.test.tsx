import { act, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import type { AuthenticationResult } from "app/services/AppServices"
import { seedSettings } from "dev/fixtures/seedPhone"
import { advanceAppTime, press, renderApp } from "test/renderApp"
import { type TestPhone, TestSite } from "test/TestSite"

let site: TestSite
let phone: TestPhone

beforeEach(() => {
  site = new TestSite()
  phone = site.phone
  seedSettings(phone, { appLock: true })
  phone.deviceAuthentication.isEnrolled = true
  phone.deviceAuthentication.scriptedResult = null
})

async function answerPrompt(result: AuthenticationResult) {
  phone.deviceAuthentication.answerPrompt(result)
  await advanceAppTime(0)
}

async function stayInBackground(durationMs: number) {
  act(() => phone.appState.setStatus("background"))
  await advanceAppTime(durationMs)
  act(() => phone.appState.setStatus("active"))
}

// Queries skip whatever is hidden from screen readers.
test("acceptance 11: after 2 min in the background, authentication comes before any screen", async () => {
  site.addPairedLock({ name: "Side door" })
  await renderApp(phone)
  await answerPrompt("success")
  expect(screen.getByText("Side door")).toBeVisible()

  await stayInBackground(120_000)

  expect(phone.deviceAuthentication.openPromptTitle).toBe("Open Lock Control")
  expect(screen.getByText("Side door", { includeHiddenElements: true })).not.toBeVisible()
  expect(screen.queryByRole("tab")).toBeNull()

  await answerPrompt("success")
  expect(screen.getByText("Side door")).toBeVisible()
})

test("hides an open sheet while locked and restores it afterwards", async () => {
  await renderApp(phone)
  await answerPrompt("success")
  await press("Groups", { role: "tab" })
  await press("New group")

  await stayInBackground(60_000)
  expect(screen.queryByLabelText("Group name")).toBeNull()

  await answerPrompt("success")
  expect(screen.getByLabelText("Group name")).toBeOnTheScreen()
})

test("announces nothing about a lock before authentication", async () => {
  site.addPairedLock({ name: "Roof box" }, { battery: 15 })
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear()
  await renderApp(phone)
  await advanceAppTime(5_000)
  expect(announce).not.toHaveBeenCalled()
})

test("explains a lock-out and opens after a retry", async () => {
  await renderApp(phone)
  await answerPrompt("locked_out")
  expect(screen.getByText("Too many attempts")).toBeVisible()

  await press("Try again")
  await answerPrompt("success")
  expect(screen.getByRole("tab", { name: "Locks" })).toBeVisible()
})

test("opens with a dismissible notice on a phone without authentication", async () => {
  phone.deviceAuthentication.isEnrolled = false
  await renderApp(phone)
  expect(screen.getByText("App lock is off")).toBeVisible()

  await press("Dismiss")
  expect(screen.queryByText("App lock is off")).toBeNull()
})
