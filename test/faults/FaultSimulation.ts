import { findErrorMessage } from "app/i18n/getErrorMessage"
import type { SimulatedLock } from "dev/simulator/SimulatedLock"
import { stopAllApps } from "test/launchStores"
import { TestSite } from "test/TestSite"

import { AccessLedger } from "./AccessLedger"
import { ObservedPhone } from "./ObservedPhone"

export const PHONE_COUNT = 3
export const LOCK_COUNT = 3

/** An admin's phone, a user's phone and a guest's phone, and the locks that they share. */
export class FaultSimulation {
  readonly site = new TestSite()
  readonly ledger = new AccessLedger()
  readonly locks: SimulatedLock[] = Array.from({ length: LOCK_COUNT }, () => this.site.addLock())
  readonly phones = ["Owner", "Driver", "Guest"].map(
    (label) => new ObservedPhone(label, this.site, this.ledger),
  )
  readonly pendingActions = new Set<Promise<unknown>>()
  readonly unexpectedErrors: unknown[] = []
  /** Makes share labels and new PINs unique. */
  nextUniqueNumber = 1

  async start(): Promise<void> {
    const [owner, driver] = this.phones
    for (const lock of this.locks) {
      owner.seedLock(lock, "admin")
      driver.seedLock(lock, "user")
      this.ledger.watchLock(lock)
    }
    for (const phone of this.phones) {
      await phone.launch()
    }
  }

  /** Starts a user's action without waiting for it. An error with no user message is unexpected. */
  startAction(action: () => Promise<unknown>): void {
    const promise = action()
      .catch((error: unknown) => {
        if (!findErrorMessage(error)) this.unexpectedErrors.push(error)
      })
      .finally(() => this.pendingActions.delete(promise))
    this.pendingActions.add(promise)
  }

  async relaunchKilledPhones(): Promise<void> {
    for (const phone of this.phones.filter(({ isKilled }) => isKilled)) {
      await phone.launch()
    }
  }

  stop(): void {
    stopAllApps()
    jest.clearAllTimers()
  }
}
