import type { LockModel } from "app/models/locks/LockModel"
import { FakeFirmwareFiles } from "dev/fakes/FakeFirmwareFiles"
import type { SimulatedLock, SimulatedLockOptions } from "dev/simulator/SimulatedLock"
import { launchStores, type RunningApp } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { waitForResult } from "test/time"

export interface AdminSetup {
  site: TestSite
  lock: SimulatedLock
  app: RunningApp
  model: LockModel
}

/** Starts the stores on a new site, with one connected lock and its admin session. */
export async function launchAsAdmin(
  lockOptions: Partial<SimulatedLockOptions> = {},
  firmwareFiles = new FakeFirmwareFiles(),
): Promise<AdminSetup> {
  const site = new TestSite()
  const lock = site.addPairedLock({}, lockOptions)
  const app = await launchStores({ ...site.phone, firmwareFiles })
  const model = app.getModel(lock)
  await app.waitUntilConnected(lock)
  await waitForResult(app.admin.signIn(model, lock.pins.admin))
  return { site, lock, app, model }
}
