import difference from "lodash/difference"
import sortBy from "lodash/sortBy"

import type { LockModel } from "app/models/locks/LockModel"
import { waitForResult } from "test/time"

import type { FaultSimulation } from "./FaultSimulation"
import type { ObservedPhone } from "./ObservedPhone"

/** The app shows no state, the one last reported or, after a restart, an earlier report. */
function checkShownStates({ app, reportedStates, currentSerials }: ObservedPhone): void {
  for (const { record } of app.locks.all) {
    const states = reportedStates.get(record.serial) ?? []
    const allowedStates = currentSerials.has(record.serial) ? states.slice(-1) : states
    expect(["unknown", ...allowedStates]).toContain(record.state)
  }
}

/** An app says "revoked" only after the lock has, and from then on the share must not work. */
function checkRevocations({ ledger }: FaultSimulation, { app }: ObservedPhone): void {
  const sharedLocks = app.issuedShares.all.flatMap((share) => share.locks)
  for (const { serial, shareId } of sharedLocks.filter(({ isRevoked }) => isRevoked)) {
    expect(ledger.revokedShareIds).toContain(shareId)
    ledger.endAccess(ledger.filterAccesses(serial, (access) => access.shareId === shareId))
  }
}

/** Identifies each stored key, event and revocation request. No step may delete one. */
function listPermanentItems({ services }: ObservedPhone): string[] {
  return [...services.keyValueStorage.entries].flatMap(([key, text]) => {
    const { data } = JSON.parse(text)
    if (key.startsWith("activity:")) return data.map(({ id }: { id: string }) => `event ${id}`)
    return data.isRevocationRequested ? [key, `revocation of ${key}`] : [key]
  })
}

export class InvariantChecker {
  private readonly permanentItemsByPhone = new Map<ObservedPhone, string[]>()

  constructor(private readonly simulation: FaultSimulation) {}

  checkAfterStep(): void {
    const { simulation } = this
    for (const phone of simulation.phones.filter(({ isKilled }) => !isKilled)) {
      checkShownStates(phone)
      checkRevocations(simulation, phone)
      this.checkNothingIsLost(phone)
      expect(phone.services.crashReporter.errors).toEqual([])
    }
    expect(simulation.ledger.violations).toEqual([])
    expect(simulation.unexpectedErrors).toEqual([])
  }

  /** Call it once all faults are cleared and the phones have had time to sync. */
  async checkAfterRecovery(): Promise<void> {
    this.checkAfterStep()
    for (const phone of this.simulation.phones) {
      expect(phone.app.storage.hasFailedWrites).toBe(false)
      for (const storedLock of phone.app.locks.all.filter(({ accessProblem }) => !accessProblem)) {
        await this.checkSynced(phone, storedLock)
      }
    }
  }

  private checkNothingIsLost(phone: ObservedPhone): void {
    const items = listPermanentItems(phone)
    expect(difference(this.permanentItemsByPhone.get(phone), items)).toEqual([])
    this.permanentItemsByPhone.set(phone, items)

    const lockIds = phone.app.locks.all.map(({ id }) => id)
    expect(difference(lockIds, [...phone.services.credentialStorage.entries.keys()])).toEqual([])
    expect(phone.app.storage.unreadableKeys).toEqual([])
  }

  private async checkSynced(phone: ObservedPhone, storedLock: LockModel): Promise<void> {
    const { app } = phone
    const { locks, ledger } = this.simulation
    const lock = locks.find(({ serial }) => serial === storedLock.record.serial)!
    expect([storedLock.connection, storedLock.record.state]).toEqual(["connected", lock.state])
    expect(app.issuedShares.findByStatus(storedLock, "revocation_pending")).toEqual([])

    const events = await waitForResult(app.activity.getEvents(storedLock.id))
    const storedSequences = sortBy(events.flatMap(({ logSequence }) => logSequence ?? []))
    // A share must have the entries after its creation, and may have earlier ones.
    const { issuedAtSequence = 0 } = ledger.getAccess(phone.readCredential(storedLock.id))
    const expectedSequences = lock.logEntries
      .map(({ sequence }) => sequence)
      .filter((sequence) => sequence > issuedAtSequence || storedSequences.includes(sequence))
    expect(storedSequences).toEqual(expectedSequences)
    expect(storedLock.record.logCursor).toBe(lock.status.logSequence)
  }
}
