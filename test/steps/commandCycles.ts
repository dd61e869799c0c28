import assert from "node:assert"

import times from "lodash/times"

import { ACTIVITY_RETENTION_RANGE } from "core/settings/settings"
import { seedSettings } from "dev/fixtures/seedPhone"
import { launchStores, type RunningApp } from "test/launchStores"
import { TestSite } from "test/TestSite"
import { advanceTime, waitForResult } from "test/time"

const CYCLE_DURATION_MS = 2_000
const FULL_LOG_ENTRY_COUNT = 1_000
/** Rare enough to stay within Android's limit on scan starts. */
const CYCLES_PER_BACKGROUNDING = 10

interface CommandCycles {
  app: RunningApp
  /** Each cycle ends the connection, then sends a command, which has to connect again. */
  runCycles: (cycleCount: number) => Promise<void>
}

/** Starts the stores with one lock. Its log and its activity are full, so neither can grow. */
export async function launchCommandCycles(): Promise<CommandCycles> {
  const site = new TestSite()
  const { appState, crashReporter, haptics } = site.phone
  seedSettings(site.phone, { appLock: false, activityRetention: ACTIVITY_RETENTION_RANGE.min })
  const lock = site.addPairedLock()
  lock.appendLogEntries(times(FULL_LOG_ENTRY_COUNT, (at) => ({ at, action: "lock" })))
  const app = await launchStores(site.phone)
  await app.waitUntilConnected(lock)
  const model = app.getModel(lock)

  async function runCycle(index: number): Promise<void> {
    if (index % CYCLES_PER_BACKGROUNDING === 0) {
      appState.setStatus("background")
      appState.setStatus("active")
    } else {
      site.radio.dropConnections(lock.serial)
    }
    assert.equal(lock.connectionCount, 0)
    const outcome = app.commands.send(model, lock.state === "locked" ? "unlock" : "lock")
    await advanceTime(CYCLE_DURATION_MS)
    assert.equal((await waitForResult(outcome)).result, "ok")
  }

  async function runCycles(cycleCount: number): Promise<void> {
    for (let index = 0; index < cycleCount; index += 1) {
      await runCycle(index)
    }
    // These fakes record every call, which would look like a leak.
    crashReporter.breadcrumbs.length = 0
    haptics.effects.length = 0
  }

  return { app, runCycles }
}
