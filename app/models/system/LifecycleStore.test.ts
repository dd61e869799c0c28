import { FakeAppState } from "dev/fakes/FakeAppState"

import { LifecycleStore } from "./LifecycleStore"

let appState, lifecycle, times, onTimeout

beforeEach(() => {
  appState = new FakeAppState()
  times = { wallMs: 0, monotonicMs: 0 }
  onTimeout = jest.fn()
  lifecycle = new LifecycleStore(appState, {
    getWallTimeMs: () => times.wallMs,
    getMonotonicTimeMs: () => times.monotonicMs,
  })
  lifecycle.start()
  lifecycle.subscribeToBackgroundTimeout(onTimeout)
})

function leaveAndReturn(status, wallElapsedMs, monotonicElapsedMs = wallElapsedMs) {
  appState.setStatus(status)
  times.wallMs += wallElapsedMs
  times.monotonicMs += monotonicElapsedMs
  appState.setStatus("inactive")
  appState.setStatus("active")
}

test.each([
  ["60 s", 60_000, 60_000],
  ["60 s of device sleep", 60_000, 0],
  ["60 s with the wall clock held back", 1_000, 60_000],
  ["a wall clock that moved backwards", -1, 1_000],
])("the background times out once after %s", (_, wallElapsedMs, monotonicElapsedMs) => {
  leaveAndReturn("background", wallElapsedMs, monotonicElapsedMs)

  expect(onTimeout).toHaveBeenCalledTimes(1)
})

test("periods in the background of under 60 s do not add up", () => {
  leaveAndReturn("background", 59_999)
  leaveAndReturn("background", 59_999)

  expect(onTimeout).not.toHaveBeenCalled()
})

test("time spent inactive does not count", () => {
  leaveAndReturn("inactive", 120_000)

  expect(onTimeout).not.toHaveBeenCalled()
})

test("the background aborts the earlier foregroundSignal, and the return creates another", () => {
  const earlierSignal = lifecycle.foregroundSignal

  leaveAndReturn("background", 0)

  expect([earlierSignal.aborted, lifecycle.foregroundSignal.aborted]).toEqual([true, false])
})
