import { FRESH_LOCKS } from "dev/fixtures/locks"

import { expectText, fillField, openLockDetail, pressButton } from "./commonSteps"
import type { PreviewPage } from "./PreviewPage"

export const ADMIN_PIN = FRESH_LOCKS[0].adminPin

/** Starts on the lock list. */
export async function openAdminPrompt(preview: PreviewPage, lockName: string) {
  await openLockDetail(preview, lockName)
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
