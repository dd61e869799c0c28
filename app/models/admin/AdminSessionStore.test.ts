import { launchAsAdmin } from "test/steps/adminSession"
import { advanceTime, waitForResult } from "test/time"

const IDLE_TIMEOUT_MS = 5 * 60_000

test.each([
  [59_000, true],
  [60_000, false],
])("after %i ms in the background, hasSession is %s", async (durationMs, expected) => {
  const { site, app, model } = await launchAsAdmin()

  site.phone.appState.setStatus("background")
  await advanceTime(durationMs)
  site.phone.appState.setStatus("active")

  expect(app.adminSessions.hasSession(model)).toBe(expected)
})

test.each([
  [IDLE_TIMEOUT_MS - 1_000, true],
  [IDLE_TIMEOUT_MS, false],
])("after %i idle ms, hasSession is %s", async (durationMs, expected) => {
  const { app, model } = await launchAsAdmin()

  await advanceTime(durationMs)

  expect(app.adminSessions.hasSession(model)).toBe(expected)
})

test("an action restarts the idle timeout", async () => {
  const { app, model } = await launchAsAdmin()
  await advanceTime(IDLE_TIMEOUT_MS - 1_000)

  await waitForResult(app.admin.setDelay(model, 45))
  await advanceTime(IDLE_TIMEOUT_MS - 1_000)

  expect(app.adminSessions.hasSession(model)).toBe(true)
})

test("an ended session refuses actions, although the connection has admin rights", async () => {
  const { app, model } = await launchAsAdmin()
  await advanceTime(IDLE_TIMEOUT_MS)

  const change = app.admin.setDelay(model, 45)

  await expect(change).rejects.toMatchObject({ code: "forbidden" })
})
