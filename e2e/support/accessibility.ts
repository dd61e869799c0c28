import { expect, type Page } from "@playwright/test"
import axe from "axe-core"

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

export async function expectAccessible(page: Page) {
  expect(await findViolations(page), "WCAG violations").toEqual([])
}
