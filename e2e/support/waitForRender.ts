import type { Page } from "@playwright/test"

/** Media and resize events fire in the next frame, and React has rendered them by the one after. */
export function waitForRender(page: Page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  )
}
