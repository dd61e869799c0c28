import difference from "lodash/difference"

import { waitForResult } from "test/time"

import type { Model } from "./Model"
import type { ModelPhone } from "./ModelPhone"

/** The app shows no state, the one last reported or, after a restart, an earlier report. */
function checkShownStates({ app, reportedStates, currentSerials }: ModelPhone): void {
  for (const { record } of app.locks.all) {
    const states = reportedStates.get(record.serial) ?? []
    const allowedStates = currentSerials.has(record.serial) ? states.slice(-1) : states
    expect(["unknown", ...allowedStates]).toContain(record.state)
  }
}

/** An app says "revoked" only after the lock has, and from then on the share must not work. */
function checkRevocations({ ledger }: Model, { app }: ModelPhone): void {
  const sharedLocks = app.issuedShares.all.flatMap((share) => share.locks)
  for (const { serial, shareId } of sharedLocks.filter(({ isRevoked }) => isRevoked)) {
    expect(ledger.revokedShareIds).toContain(shareId)
    ledger.endAccess(ledger.findAccess(serial, (access) => access.shareId === shareId))
  }
}

/** Names everything in a phone's storage that must never disappear. */
function listStoredFacts({ services }: ModelPhone): string[] {
  return [...services.keyValueStorage.entries].flatMap(([key, text]) => {
    const { data } = JSON.parse(text)
    if (key.startsWith("activity:")) return data.map(({ id }) => `event ${id}`)
    return data.isRevocationRequested ? [key, `revocation of ${key}`] : [key]
  })
}

export class InvariantChecker {
  private readonly storedFacts = new Map<ModelPhone, string[]>()

  constructor(private readonly model: Model) {}

  checkAfterStep(): void {
    const { model } = this
    for (const phone of model.phones.filter(({ isKilled }) => !isKilled)) {
      checkShownStates(phone)
      checkRevocations(model, phone)
      this.checkNothingIsLost(phone)
      expect(phone.services.crashReporter.errors).toEqual([])
    }
    expect(model.ledger.violations).toEqual([])
    expect(model.unexpectedErrors).toEqual([])
  }

  /** Call it once all faults are cleared and the phones have had time to sync. */
  async checkAtRest(): Promise<void> {
    this.checkAfterStep()
    for (const phone of this.model.phones) {
      expect(phone.app.storage.hasFailedWrites).toBe(false)
      for (const storedLock of phone.app.locks.all.filter(({ accessProblem }) => !accessProblem)) {
        await this.checkSynced(phone, storedLock)
      }
    }
  }

  private checkNothingIsLost(phone: ModelPhone): void {
    const facts = listStoredFacts(phone)
    expect(difference(this.storedFacts.get(phone), facts)).toEqual([])
    this.storedFacts.set(phone, facts)

    const lockIds = phone.app.locks.all.map(({ id }) => id)
    expect(difference(lockIds, [...phone.services.credentialStorage.entries.keys()])).toEqual([])
    expect(phone.app.storage.unreadableKeys).toEqual([])
  }

  private async checkSynced({ app }: ModelPhone, storedLock): Promise<void> {
    const lock = this.model.locks.find(({ serial }) => serial === storedLock.record.serial)
    expect([storedLock.connection, storedLock.record.state]).toEqual(["connected", lock.state])
    expect(app.issuedShares.findByStatus(storedLock, "revocation_pending")).toEqual([])

    const events = await waitForResult(app.activity.getEvents(storedLock.id))
    const stored = events.flatMap(({ logSequence }) => logSequence ?? []).sort((a, b) => a - b)
    const logged = lock.logEntries.map(({ sequence }) => sequence)
    // A share reads only the entries from after its creation.
    const expected = storedLock.isShared ? logged.filter((entry) => stored.includes(entry)) : logged
    expect(stored).toEqual(expected)
    expect(storedLock.record.logCursor).toBe(logged.length)
  }
}
