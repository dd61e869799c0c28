import { readFile } from "node:fs/promises"

import type { Download } from "@playwright/test"

import { filterByLock, filterByPastDay, startExport } from "./support/activitySteps"
import { openTab } from "./support/commonSteps"
import { expect, test } from "./support/fixtures"

async function readEventLines(download: Download) {
  const text = await readFile(await download.path(), "utf8")
  return text.trimEnd().split("\r\n").slice(1)
}

test.describe("with 200 locks and 100,000 events", () => {
  test.beforeEach(async ({ preview }) => {
    await preview.open("large")
    await openTab(preview, "Activity")
  })

  test("scrolling loads further pages", async ({ preview, page }) => {
    await preview.app.getByRole("button", { name: /^Locked, .+, Depot 1 · Side door 1,/ }).hover()
    const laterPageRow = preview.app.getByRole("button", { name: /^Locked, .+, Van 15 · / }).first()

    await expect(async () => {
      await page.mouse.wheel(0, 400)
      await expect(laterPageRow).toBeAttached({ timeout: 100 })
    }).toPass({ intervals: [0], timeout: 60_000 })
  })

  test("a date before all events ends in the no-match state", async ({ preview }) => {
    await filterByPastDay(preview, "2020-01-15")

    await expect(preview.app.getByText("No activity on these dates")).toBeVisible()
  })

  test("the export shows progress and holds every event", async ({ preview, page }) => {
    const download = page.waitForEvent("download", { timeout: 120_000 })

    await startExport(preview)

    await expect(preview.app.getByRole("progressbar", { name: "Preparing the file" })).toBeVisible()
    expect(await readEventLines(await download)).toHaveLength(100_000)
  })

  test("the export can be stopped while it runs", async ({ preview, page }) => {
    const downloads: Download[] = []
    page.on("download", (download) => downloads.push(download))
    await startExport(preview)

    await preview.app.getByRole("button", { name: "Stop export" }).click()

    await expect(preview.app.getByRole("button", { name: "Export CSV file" })).toBeEnabled()
    expect(downloads).toEqual([])
  })
})

test.describe("just after the 23-hour day that starts British Summer Time", () => {
  test.use({ timezoneId: "Europe/London" })

  test.beforeEach(async ({ preview, page }) => {
    await page.clock.setSystemTime("2027-03-29T00:30:00+01:00")
    await preview.open()
    await openTab(preview, "Activity")
    await filterByLock(preview, "Tool drawer")
  })

  test("the headings are calendar days", async ({ preview }) => {
    const headings = preview.app.getByRole("heading", { name: /^(Today|Yesterday|.* 2027)$/ })

    await expect(headings).toHaveText(["Yesterday", /^Sat,? 27 Mar 2027$/])
  })

  test("each exported time has the offset that applied then", async ({ preview, page }) => {
    const download = page.waitForEvent("download")

    await startExport(preview)

    const lines = await readEventLines(await download)
    expect(lines.at(-3)).toMatch(/^"2027-03-28T16:40:\d\d\+01:00"/)
    expect(lines.at(-1)).toMatch(/^"2027-03-27T09:14:\d\d\+00:00"/)
  })
})
