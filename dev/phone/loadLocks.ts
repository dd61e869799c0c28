import PQueue from "p-queue"

import type { KeyValueStorage } from "core/storage/KeyValueStorage"
import { buildFreshScenario } from "dev/fixtures/scenarios/freshScenario"
import { SiteLock } from "dev/fixtures/SiteLock"
import type { SimulatedRadio } from "dev/simulator/SimulatedRadio"

const LOCKS_KEY = "locks"

/** Adds the saved locks to `radio`, or the fresh ones at first launch, and saves each change. */
export async function loadLocks(
  radio: SimulatedRadio,
  storage: KeyValueStorage,
): Promise<SiteLock[]> {
  const { [LOCKS_KEY]: savedJson } = await storage.getMany([LOCKS_KEY])
  const locks = savedJson
    ? (JSON.parse(savedJson) as string[]).map((json) => SiteLock.restore(radio, json))
    : buildFreshScenario(radio)

  const writeQueue = new PQueue({ concurrency: 1 })
  const saveLocks = (): Promise<void> =>
    storage.setMany({ [LOCKS_KEY]: JSON.stringify(locks.map((lock) => lock.serialize())) })
  for (const lock of locks) {
    lock.subscribeToChanges(() => void writeQueue.add(saveLocks))
  }
  return locks
}
