import type { Page } from "@playwright/test"

import {
  filterByLock,
  filterByPastDay,
  openCustomDates,
  startExport,
} from "../support/activitySteps"
import { openTab } from "../support/commonSteps"
import { corruptSampleValues } from "../support/corruptSampleValues"
import { expect, test } from "../support/fixtures"

/** Stretches the yields between reads, so that a loading state lasts for a capture. */
function slowDownYields(page: Page) {
  return page.evaluate(() => {
    const setTimer = window.setTimeout.bind(window)
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs?: number) =>
        setTimer(handler, delayMs === 0 ? 100 : delayMs),
    })
  })
}

test("all locks and the lock filter", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open()
  await openTab(preview, "Activity")
  await expect(app.getByText("Locked automatically").first()).toBeVisible()
  await capture("activity-all")

  await app.getByRole("button", { name: /^Filter by lock/ }).click()
  await capture("activity-lock-filter")
  await app.getByRole("dialog").getByRole("searchbox").fill("trailer")
  await capture("activity-lock-filter-no-match")
  await app.getByRole("button", { name: "Clear search" }).click()

  await app.getByRole("radio", { name: "Side door" }).click()
  await capture("activity-one-lock")

  await filterByLock(preview, "Rear door")
  await expect(app.getByText(/Approximate time/)).toBeVisible()
  await capture("activity-approximate")
})

test("the date filter", async ({ preview, capture }) => {
  await preview.open()
  await openTab(preview, "Activity")
  await filterByPastDay(preview, "2020-01-15")
  await expect(preview.app.getByText("No activity on these dates")).toBeVisible()
  await capture("activity-no-match")

  await openCustomDates(preview)
  await capture("activity-date-filter")
})

test("one lock with a gap", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open()
  await app.getByRole("button", { name: /^Parts cage.*% battery/ }).click()
  await app.getByRole("button", { name: "Activity", exact: true }).click()
  await expect(app.getByText(/^Some earlier activity is missing/)).toBeVisible()
  await capture("activity-lock-gap")
})

test("long names", async ({ preview, capture }) => {
  await preview.open("long-names")
  await openTab(preview, "Activity")
  await capture("activity-long-names")

  await filterByLock(preview, "Porte latérale")
  await preview.app.getByRole("button", { name: "Export activity" }).click()
  await capture("activity-export-long-names")
})

test("no activity", async ({ preview, capture }) => {
  await preview.open("fresh")
  await openTab(preview, "Activity")
  await expect(preview.app.getByText("No activity recorded")).toBeVisible()
  await capture("activity-empty")

  await startExport(preview)
  await capture("activity-export-empty")
})

test("a failed read", async ({ preview, capture }) => {
  await preview.open()
  await preview.setPhone({ Storage: "Reads fail" })
  await openTab(preview, "Activity")
  await expect(preview.app.getByText("Couldn't load activity")).toBeVisible()
  await capture("activity-read-failed")
})

test("corrupt activity", async ({ preview, page, capture }) => {
  await preview.open()
  await corruptSampleValues(page, "/activity:")
  await preview.reload()
  await openTab(preview, "Activity")
  await expect(preview.app.getByText("Activity can't be read")).toBeVisible()
  await capture("activity-unreadable")

  await startExport(preview)
  await capture("activity-export-unreadable")
})

test("loading and exporting", async ({ preview, page, capture }) => {
  await preview.open("large")
  await openTab(preview, "Activity")
  await slowDownYields(page)
  await filterByPastDay(preview, "2020-01-15")
  await capture("activity-loading")

  await preview.app.getByRole("button", { name: /^Filter by date/ }).click()
  await preview.app.getByRole("radio", { name: "Any date" }).click()
  await startExport(preview)
  await expect(preview.app.getByText(/^1\d%$/).last()).toBeVisible()
  await capture("activity-export-progress")
})
