import { expect, type Page } from "@playwright/test"
import axe from "axe-core"

import { sizes } from "app/theme/spacing"

const CONTROL_SELECTOR =
  "button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]"
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]

/** Checks the app, without the panel, against WCAG A and AA. */
export async function findViolations(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.addScriptTag({ content: axe.source })
  }
  return page.evaluate(async (tags) => {
    const { axe: pageAxe } = window as typeof window & { axe: typeof axe }
    const options: axe.RunOptions = { runOnly: tags, resultTypes: ["violations"], elementRef: true }
    const { violations } = await pageAxe.run("main", options)
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ element, failureSummary }) => {
        const label = element?.ariaLabel ?? ""
        const text = element?.innerText?.slice(0, 120) ?? ""
        const description = `<${element?.localName} role=${element?.role}> label '${label}', text '${text}'`
        return `${id}: ${description}. ${failureSummary}`.replace(/\s+/g, " ")
      }),
    )
  }, WCAG_TAGS)
}

/** Describes each visible control that is narrower or shorter than `sizes.touchTarget`. */
function findSmallControls(page: Page) {
  const controls = page.getByRole("main").locator(CONTROL_SELECTOR).filter({ visible: true })
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `${ariaLabel}: ${offsetWidth}×${offsetHeight}`,
        ),
    sizes.touchTarget,
  )
}

export async function expectAccessible(page: Page) {
  expect(await findViolations(page), "WCAG violations").toEqual([])
  expect(await findSmallControls(page), "controls below the touch target size").toEqual([])
}
