import fc from "fast-check"

import { advanceTime } from "test/time"

import { FaultSimulation, LOCK_COUNT, PHONE_COUNT } from "./FaultSimulation"
import { clearFaults, FAULT_STEPS } from "./faultSteps"
import { InvariantChecker } from "./InvariantChecker"
import { USER_STEPS } from "./userSteps"

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 40)
const SEED = Number(process.env.SEED ?? 1)
const TIMEOUT_MS_PER_SEQUENCE = 5_000
/** Longer than the longest backoff and a connection attempt after it. */
const RECOVERY_MS = 50_000

interface Step {
  name: string
  phoneIndex: number
  lockIndex: number
  value: number
  waitMs: number
}

const stepArbitrary = fc.record<Step>({
  name: fc.oneof(
    fc.constantFrom("sendCommand", "runQuickAction", "shareLock"),
    fc.constantFrom(...Object.keys(USER_STEPS)),
    fc.constantFrom(...Object.keys(FAULT_STEPS)),
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  lockIndex: fc.nat(LOCK_COUNT - 1),
  value: fc.nat(59),
  waitMs: fc.constantFrom(0, 40, 200, 1_100, 2_500, 6_000),
})

async function runSequence(simulation: FaultSimulation, steps: Step[]): Promise<void> {
  const checker = new InvariantChecker(simulation)
  await simulation.start()
  for (const { name, phoneIndex, lockIndex, value, waitMs } of steps) {
    const context = {
      simulation,
      phone: simulation.phones[phoneIndex],
      lock: simulation.locks[lockIndex],
      value,
    }
    if (name in USER_STEPS) {
      simulation.startAction(() => USER_STEPS[name](context))
    } else {
      FAULT_STEPS[name](context)
    }
    await simulation.relaunchKilledPhones()
    await advanceTime(waitMs)
    await simulation.relaunchKilledPhones()
    checker.checkAfterStep()
  }
  clearFaults(simulation)
  do {
    await simulation.relaunchKilledPhones()
    await advanceTime(RECOVERY_MS)
  } while (simulation.phones.some(({ isKilled }) => isKilled))
  await checker.checkAfterRecovery()
}

test(
  "the invariants hold through any sequence of user actions and faults",
  async () => {
    const sequences = fc.array(stepArbitrary, { maxLength: 40, size: "max" })
    const property = fc.asyncProperty(sequences, async (steps) => {
      const simulation = new FaultSimulation()
      await runSequence(simulation, steps).finally(() => simulation.stop())
      expect(simulation.pendingActions.size).toBe(0)
    })

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true })
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
)
