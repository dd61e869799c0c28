import fc from "fast-check"

import { advanceTime } from "test/time"

import { clearFaults, FAULT_STEPS } from "./faultSteps"
import { InvariantChecker } from "./invariants"
import { LOCK_COUNT, Model, PHONE_COUNT } from "./Model"
import { USER_STEPS } from "./userSteps"

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 40)
const SEED = Number(process.env.SEED ?? 1)
const TIMEOUT_MS_PER_SEQUENCE = 5_000
/** Longer than the longest backoff and a connection attempt after it. */
const RECOVERY_MS = 50_000

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom("sendCommand", "runQuickAction", "shareLock") },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(USER_STEPS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(FAULT_STEPS)) },
  ),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  lockIndex: fc.nat(LOCK_COUNT - 1),
  value: fc.nat(59),
  waitMs: fc.constantFrom(0, 40, 200, 1_100, 2_500, 6_000),
})

async function runSequence(model: Model, steps): Promise<void> {
  const checker = new InvariantChecker(model)
  await model.start()
  for (const { name, phoneIndex, lockIndex, value, waitMs } of steps) {
    const context = { model, phone: model.phones[phoneIndex], lock: model.locks[lockIndex], value }
    if (name in USER_STEPS) {
      model.startAction(() => USER_STEPS[name](context))
    } else {
      FAULT_STEPS[name](context)
    }
    await model.relaunchKilledPhones()
    await advanceTime(waitMs)
    await model.relaunchKilledPhones()
    checker.checkAfterStep()
  }
  clearFaults(model)
  do {
    await model.relaunchKilledPhones()
    await advanceTime(RECOVERY_MS)
  } while (model.phones.some(({ isKilled }) => isKilled))
  await checker.checkAtRest()
}

test(
  "the invariants hold through any sequence of user actions and faults",
  async () => {
    const sequences = fc.array(stepArbitrary, { maxLength: 40, size: "max" })
    const property = fc.asyncProperty(sequences, async (steps) => {
      const model = new Model()
      await runSequence(model, steps).finally(() => model.stop())
      expect(model.pendingActions.size).toBe(0)
    })

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true })
  },
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
)
