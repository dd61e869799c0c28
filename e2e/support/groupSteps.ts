import { expect, type Locator, type Page } from "@playwright/test"

import type { PreviewPage } from "./PreviewPage"

export function getGroupHeading({ app }: PreviewPage, name: string) {
  return app.getByRole("button", { name: new RegExp(`^${name}, (No|\\d+) lock`) })
}

export async function chooseGroupAction(preview: PreviewPage, name: string, action: string) {
  await getGroupHeading(preview, name).click()
  await preview.app.getByRole("button", { name: action }).click()
}

/** Long-presses the lock and moves it just below `target`. The caller releases the mouse. */
export async function dragLockBelow(page: Page, lockName: string, target: Locator) {
  const handle = page.getByTestId(`drag-handle:${lockName}`)
  await handle.hover()
  const handleBox = (await handle.boundingBox())!
  const targetBox = (await target.boundingBox())!
  const targetBottom = targetBox.y + targetBox.height
  // Rows that the lock passes on its way down move up by the lock's height.
  const offset = (targetBox.y > handleBox.y ? -1 : 1) * (handleBox.height / 2)

  await page.mouse.down()
  await waitForLift(handle, handleBox.x)
  await page.mouse.move(handleBox.x + handleBox.width / 2, targetBottom + offset, { steps: 40 })
}

/** A lifted row is scaled up, which moves its left edge. */
function waitForLift(handle: Locator, restingX: number) {
  return expect.poll(async () => (await handle.boundingBox())!.x).toBeLessThan(restingX)
}
