import type { AppStores } from "app/models/AppStores"
import { createAppStores } from "app/models/createAppStores"
import { Launcher } from "app/models/Launcher"
import type { LockModel } from "app/models/locks/LockModel"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"

import type { TestPhone } from "./TestSite"
import { advanceTime, waitUntil } from "./time"

export interface RunningApp extends AppStores {
  launcher: Launcher
  /** The app's model of a simulated lock. */
  getModel: (lock: SimulatedLock) => LockModel
  /** Also waits for each lock's first sync. */
  waitUntilConnected: (...locks: SimulatedLock[]) => Promise<void>
}

const launchers: Launcher[] = []

export function stopAllApps(): void {
  launchers.splice(0).forEach((launcher) => launcher.stop())
}

afterEach(stopAllApps)

/** Starts the app without its screens. To restart it, stop `launcher` and launch again. */
export async function launchStores(phone: TestPhone): Promise<RunningApp> {
  const stores = createAppStores(phone)
  const launcher = new Launcher(stores, phone.crashReporter)
  launchers.push(launcher)
  await launcher.start()
  await advanceTime(0)

  function getModel({ serial }: SimulatedLock): LockModel {
    const model = stores.locks.findBySerial(serial)
    if (!model) {
      throw new Error(`The phone has no lock with serial ${serial}`)
    }
    return model
  }

  async function waitUntilConnected(...locks: SimulatedLock[]): Promise<void> {
    const links = locks.map((lock) => getModel(lock).link)
    await waitUntil(() => links.every((link) => link.state === "open" && !link.isSyncing))
  }

  return { ...stores, launcher, getModel, waitUntilConnected }
}
