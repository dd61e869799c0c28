import { expectText, fillField, openLockDetail, pressButton } from "./commonSteps"
import type { PreviewPage } from "./PreviewPage"

/** Starts on the lock list. */
export async function openLockShare(preview: PreviewPage, lockName: string) {
  await openLockDetail(preview, lockName)
  await pressButton(preview, "Share")
}

/** Starts on the lock list. */
export async function openGroupShare(preview: PreviewPage, groupName: string) {
  await pressButton(preview, `Actions for ${groupName}`)
  await pressButton(preview, /^Share group/)
}

export async function createShare(preview: PreviewPage, recipient: string) {
  await fillField(preview, "Who it's for (optional)", recipient)
  await pressButton(preview, "Create share")
  await expectText(preview, `Ready for ${recipient}`)
}

/** Makes the message the panel's last share. */
export async function shareMessage(preview: PreviewPage) {
  await pressButton(preview, "Share message")
  await preview.answerSystemDialog("Close")
}

export async function openLinkOnSecondPhone(preview: PreviewPage) {
  await preview.setPhone({ Phone: "Alex's phone" })
  await preview.pressPanelButton("Open link on this phone")
}
