import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { press, renderApp, typeText } from "test/renderApp"
import type { TestPhone } from "test/TestSite"

/** Renders the app and opens the admin PIN prompt of the lock named "Lock 1". */
export async function openAdminPrompt(phone: TestPhone): Promise<void> {
  await renderApp(phone)
  await press(/^Lock 1/, { settleMs: 3_000 })
  await press(/^Admin/)
}

export async function enterAdminPin(pin: string, settleMs = 500): Promise<void> {
  typeText("Admin PIN", pin)
  await press("Continue", { settleMs })
}

export async function openAdminSettings(phone: TestPhone, lock: SimulatedLock): Promise<void> {
  await openAdminPrompt(phone)
  await enterAdminPin(lock.pins.admin)
}
