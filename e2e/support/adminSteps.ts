import { FRESH_LOCKS } from "dev/fixtures/locks"

import { expect } from "./fixtures"
import type { PreviewPage } from "./PreviewPage"

export const ADMIN_PIN = FRESH_LOCKS[0].adminPin

export function pressButton(preview: PreviewPage, name: string | RegExp) {
  return preview.app.getByRole("button", { name, exact: true }).click()
}

export function expectText(preview: PreviewPage, text: string | RegExp, timeout = 20_000) {
  return expect(preview.app.getByText(text).filter({ visible: true })).toBeVisible({ timeout })
}

export function fillField(preview: PreviewPage, name: string, text: string) {
  return preview.app.getByRole("textbox", { name, exact: true }).fill(text)
}

/** Starts on the lock list. */
export async function openAdminPrompt(preview: PreviewPage, lockName: string) {
  await pressButton(preview, new RegExp(`^${lockName}.*, (Locked|Unlocked)`))
  await pressButton(preview, /^Admin/)
}

export async function enterAdminPin(preview: PreviewPage, pin: string) {
  await fillField(preview, "Admin PIN", pin)
  await pressButton(preview, "Continue")
}

export async function openAdminSettings(preview: PreviewPage, lockName: string) {
  await openAdminPrompt(preview, lockName)
  await enterAdminPin(preview, ADMIN_PIN)
  await expectText(preview, "Who has access")
}
