import sumBy from "lodash/sumBy"
import uniq from "lodash/uniq"

import { Emitter } from "core/utils/Emitter"
import { launchCommandCycles } from "test/steps/commandCycles"

/** The cycles take about 10 s of CPU time, and far longer on a busy machine. */
const CYCLES_TIMEOUT_MS = 600_000

const subscribeSpy = jest.spyOn(Emitter.prototype, "subscribe")
beforeEach(() => subscribeSpy.mockClear())

/** Every subscription of the stores, the transport, the fakes and the simulator is an Emitter's. */
function countResources() {
  const emitters = uniq(subscribeSpy.mock.contexts)
  return { timerCount: jest.getTimerCount(), listenerCount: sumBy(emitters, "listenerCount") }
}

test(
  "1,000 connect and command cycles leave no timer or listener behind",
  async () => {
    const { runCycles } = await launchCommandCycles()
    await runCycles(1)
    const initialCounts = countResources()

    await runCycles(1_000)

    expect(initialCounts.listenerCount).toBeGreaterThan(0)
    expect(countResources()).toEqual(initialCounts)
  },
  CYCLES_TIMEOUT_MS,
)

test("stopping the app ends every timer", async () => {
  const { app, runCycles } = await launchCommandCycles()
  await runCycles(3)

  app.launcher.stop()

  expect(jest.getTimerCount()).toBe(0)
})
