import type { Lock } from "core/locks/lock"
import { systemClock } from "core/utils/Clock"
import type { FakeServices } from "dev/fakes/createFakeServices"
import { createSimulatedPhone, type SimulatedPhone } from "dev/fakes/createSimulatedPhone"
import { createLockOptions } from "dev/fixtures/locks"
import { seedLock, seedSettings } from "dev/fixtures/seedPhone"
import type { RadioOptions } from "dev/simulator/radio/radioTypes"
import { SimulatedLock, type SimulatedLockOptions } from "dev/simulator/SimulatedLock"
import { SimulatedRadio } from "dev/simulator/SimulatedRadio"

import { FakeCrashReporter } from "./FakeCrashReporter"
import { TestDatePicker } from "./TestDatePicker"

export interface TestPhone extends SimulatedPhone {
  crashReporter: FakeCrashReporter
  DatePicker: typeof TestDatePicker
}

/** A radio with simulated locks and phones. It switches the test to a new fake clock. */
export class TestSite {
  readonly radio: SimulatedRadio
  /** The first phone. It has Bluetooth permission, no locks, and the app lock turned off. */
  readonly phone: TestPhone
  private lockCount = 0

  constructor(radioOptions: Partial<RadioOptions> = {}) {
    jest.useFakeTimers({
      now: new Date(2027, 0, 15, 9, 0),
      doNotFake: ["nextTick", "queueMicrotask"],
    })
    this.radio = new SimulatedRadio(systemClock, radioOptions)
    this.phone = this.addPhone("office")
  }

  addPhone(phoneId: string, overrides: Partial<FakeServices> = {}): TestPhone {
    const phone = createSimulatedPhone(this.radio, phoneId, overrides)
    if (!overrides.keyValueStorage) {
      seedSettings(phone, { appLock: false })
    }
    return { ...phone, crashReporter: new FakeCrashReporter(), DatePicker: TestDatePicker }
  }

  /** Adds a lock, in range, that no phone knows. */
  addLock(options: Partial<SimulatedLockOptions> = {}): SimulatedLock {
    const defaults = { ...createLockOptions(this.lockCount), model: "DLC-200" } as const
    const lock = new SimulatedLock({ ...defaults, ...options }, systemClock)
    this.lockCount += 1
    this.radio.addLock(lock)
    return lock
  }

  /** Adds a lock that the first phone has stored. Call it before launching the app. */
  addPairedLock(
    fields: Partial<Lock> = {},
    options: Partial<SimulatedLockOptions> = {},
  ): SimulatedLock {
    const lock = this.addLock(options)
    seedLock(this.phone, lock, { name: `Lock ${this.lockCount}`, ...fields })
    return lock
  }

  /** Adds paired locks. The first is the most recently used. */
  addPairedLocks(count: number, fields: Partial<Lock> = {}): SimulatedLock[] {
    return Array.from({ length: count }, (_, index) =>
      this.addPairedLock({ lastUsedAt: Date.now() - 1_000 * (index + 1), ...fields }),
    )
  }
}
