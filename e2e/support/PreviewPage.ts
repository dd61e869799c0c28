import type { Locator, Page } from "@playwright/test"

import type { ScenarioName } from "dev/fixtures/scenarios/scenarios"

/** The first load of a new dev server includes the pre-bundling of dependencies. */
const LAUNCH_TIMEOUT_MS = 120_000

/** The panel's controls by label: a boolean for a switch, an option's label for a menu. */
interface PhoneControls {
  Phone?: "Sam's phone" | "Alex's phone"
  Bluetooth?: boolean
  Permission?: "Granted" | "Not requested" | "Denied"
  "Device authentication"?: boolean
  "Mail app"?: boolean
  Storage?: "Working" | "Writes fail" | "Reads fail"
  "In background"?: boolean
}

interface LockControls {
  "In range"?: boolean
  Power?: boolean
  Jammed?: boolean
  Battery?: number
  "Response delay"?: "None" | "1 s" | "3 s" | "8 s" | "15 s"
}

type PanelButton =
  | "Away for 2 minutes"
  | "Restart app"
  | "Corrupt groups"
  | "Open link on this phone"
  | "Copy message"

export class PreviewPage {
  /** The app, without the panel and the simulated system dialogs. */
  readonly app: Locator
  readonly systemDialog: Locator
  readonly panel: Locator

  constructor(private readonly page: Page) {
    this.app = page.getByRole("main")
    this.systemDialog = page.locator(".system-dialog")
    this.panel = page.getByRole("complementary", { name: "Simulator" })
  }

  async open(scenarioName: ScenarioName = "sample") {
    await this.page.goto(`/?scenario=${scenarioName}${process.env.LARGE_TEXT ? "&text=large" : ""}`)
    await this.waitForLaunch()
  }

  async reload() {
    await this.page.reload()
    await this.waitForLaunch()
  }

  async reset() {
    await this.openPanel()
    const loadEvent = this.page.waitForEvent("load")
    await this.panel.getByRole("button", { name: "Reset scenario" }).click()
    await loadEvent
    await this.waitForLaunch()
  }

  async setPhone(controls: PhoneControls) {
    await setControls(await this.openPanel(), controls)
    await this.closePanel()
  }

  /** `lockName` is the scenario's name for the lock, or DLC-<serial> for an unpaired one. */
  async setLock(lockName: string, controls: LockControls) {
    await setControls(await this.openLockControls(lockName), controls)
    await this.closePanel()
  }

  async pressPanelButton(name: PanelButton) {
    await this.openPanel()
    await this.panel.getByRole("button", { name }).click()
    await this.closePanel()
  }

  async answerSystemDialog(label: string) {
    await this.systemDialog.getByRole("button", { name: label, exact: true }).click()
  }

  async getLastShare() {
    await this.openPanel()
    const message = await this.panel.getByTestId("last-share").textContent()
    await this.closePanel()
    return message ?? ""
  }

  async openPanel() {
    await this.togglePanel(false)
    return this.panel
  }

  closePanel() {
    return this.togglePanel(true)
  }

  async openLockControls(lockName: string) {
    await this.openPanel()
    const section = this.panel.getByRole("region", { name: lockName, exact: true })
    const summary = section.getByRole("button")
    if ((await summary.getAttribute("aria-expanded")) === "false") await summary.click()
    return section
  }

  /** A wide window has no toggle, and always shows the panel. */
  private async togglePanel(isExpanded: boolean) {
    const toggle = this.page.locator(`.panel-toggle[aria-expanded="${isExpanded}"]`)
    if (await toggle.isVisible()) await toggle.click()
  }

  async waitForLaunch() {
    await this.app
      .getByText(/\S/)
      .first()
      .waitFor({ state: "attached", timeout: LAUNCH_TIMEOUT_MS })
    await this.page.evaluate(() => document.fonts.ready)
  }
}

async function setControls(container: Locator, controls: PhoneControls | LockControls) {
  for (const [label, value] of Object.entries(controls)) {
    const control = container.getByLabel(label, { exact: true })
    if (typeof value === "boolean") await control.setChecked(value)
    else if (typeof value === "number") await control.fill(String(value))
    else await control.selectOption({ label: value })
  }
}
