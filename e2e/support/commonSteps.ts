import { expect } from "./fixtures"
import type { PreviewPage } from "./PreviewPage"

export function pressButton(preview: PreviewPage, name: string | RegExp) {
  return preview.app.getByRole("button", { name, exact: true }).click()
}

export function expectText(preview: PreviewPage, text: string | RegExp, timeout = 20_000) {
  return expect(preview.app.getByText(text).filter({ visible: true })).toBeVisible({ timeout })
}

export function fillField(preview: PreviewPage, name: string, text: string) {
  return preview.app.getByRole("textbox", { name, exact: true }).fill(text)
}

export function openTab(preview: PreviewPage, name: "Locks" | "Activity" | "Groups" | "Settings") {
  return preview.app.getByRole("tab", { name }).click()
}

/** Brings up a lock that is too far down the virtualized list to be mounted. */
export function searchLocks(preview: PreviewPage, query: string) {
  return preview.app.getByRole("searchbox", { name: "Search locks" }).fill(query)
}

/** Starts on the lock list. */
export function openLockDetail(preview: PreviewPage, lockName: string) {
  return pressButton(preview, new RegExp(`^${lockName}.*, (Locked|Unlocked)`))
}
