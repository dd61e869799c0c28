import { expect, type Page } from "@playwright/test"

import { findViolations } from "./accessibility"
import { waitForRender } from "./waitForRender"

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]
const HIDE_SIMULATOR_STYLE = ".panel-toggle, .system-backdrop { display: none !important }"
const { directory, colorSchemes } = process.env.LARGE_TEXT
  ? ({ directory: "screenshots/large-text", colorSchemes: ["light"] } as const)
  : ({ directory: "screenshots", colorSchemes: ["light", "dark"] } as const)
/** Reanimated animates in JavaScript, which Playwright can neither detect nor fast-forward. */
const ANIMATION_DURATION_MS = 500

/** Writes `name`-<scheme>-<width>.png, then restores the viewport and light scheme. */
export async function captureScreenshots(page: Page, name: string) {
  const initialViewport = page.viewportSize()!
  const style = await page.addStyleTag({ content: HIDE_SIMULATOR_STYLE })
  const variantsByViolation: Record<string, string[]> = {}
  for (const viewport of VIEWPORTS) {
    await resizeViewport(page, viewport)
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme })
      await waitForRender(page)
      const variant = `${colorScheme}-${viewport.width}`
      await page.screenshot({ path: `${directory}/${name}-${variant}.png`, animations: "disabled" })
      for (const violation of await findViolations(page)) {
        variantsByViolation[violation] = [...(variantsByViolation[violation] ?? []), variant]
      }
    }
  }
  expect.soft(variantsByViolation, `WCAG violations in ${name}`).toEqual({})
  await style.evaluate((element: Element) => element.remove())
  await page.emulateMedia({ colorScheme: "light" })
  await resizeViewport(page, initialViewport)
}

async function resizeViewport(page: Page, viewport: { width: number; height: number }) {
  await page.setViewportSize(viewport)
  await waitForRender(page)
  await page.waitForTimeout(ANIMATION_DURATION_MS)
}
