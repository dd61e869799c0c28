import { systemClock } from "core/utils/Clock"
import { SCENARIO_BUILDERS, type ScenarioName } from "dev/fixtures/scenarios/scenarios"
import { SiteLock } from "dev/fixtures/SiteLock"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import { Preview } from "./Preview"
import { PreviewPhone } from "./PreviewPhone"
import { PreviewStorage } from "./PreviewStorage"

const LOCKS_NAMESPACE = "locks"

/** Restores the scenario from the browser's storage, or builds it on the first visit. */
export async function loadPreview(scenarioName: ScenarioName): Promise<Preview> {
  const storage = await PreviewStorage.open(scenarioName)
  const radio = new SimulatedRadio(systemClock)
  const permission = scenarioName === "fresh" ? "requestable" : "granted"
  const firstPhone = new PreviewPhone(radio, storage, "first", "Sam's phone", permission)
  const secondPhone = new PreviewPhone(radio, storage, "second", "Alex's phone", "granted")

  const savedLocks = Object.values(storage.getEntries(LOCKS_NAMESPACE))
  let locks = savedLocks.map((json) => SiteLock.restore(radio, json))
  if (locks.length === 0) {
    locks = SCENARIO_BUILDERS[scenarioName](radio, firstPhone.simulated)
    await firstPhone.saveStorages()
    // Written last, because saved locks mark the scenario as built.
    await storage.writeEntries(LOCKS_NAMESPACE, Object.fromEntries(locks.map(createLockEntry)))
  }
  locks.forEach((lock, index) => {
    lock.subscribeToChanges(() => {
      void storage.writeEntries(LOCKS_NAMESPACE, Object.fromEntries([createLockEntry(lock, index)]))
    })
  })
  return new Preview(scenarioName, storage, locks, [firstPhone, secondPhone])
}

/** Integer keys enumerate in numeric order, which keeps the order of the locks. */
function createLockEntry(lock: SiteLock, index: number): [string, string] {
  return [String(index), lock.serialize()]
}
