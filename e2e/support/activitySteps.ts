import type { PreviewPage } from "./PreviewPage"

export async function startExport({ app }: PreviewPage) {
  await app.getByRole("button", { name: "Export activity" }).click()
  await app.getByRole("button", { name: "Export CSV file" }).click()
}

export async function openCustomDates({ app }: PreviewPage) {
  await app.getByRole("button", { name: /^Filter by date/ }).click()
  await app.getByRole("radio", { name: "Choose dates" }).click()
}

/** `day` is `yyyy-MM-dd`, and more than a week ago. */
export async function filterByPastDay(preview: PreviewPage, day: string) {
  await openCustomDates(preview)
  await preview.app.getByLabel("To", { exact: true }).fill(day)
  await preview.app.getByRole("button", { name: "Show activity" }).click()
}

export async function filterByLock({ app }: PreviewPage, name: string) {
  await app.getByRole("button", { name: /^Filter by lock/ }).click()
  await app.getByRole("dialog").getByRole("searchbox").fill(name)
  await app.getByRole("radio", { name }).first().click()
}
