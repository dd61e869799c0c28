import {
  createLock,
  openAdminSession,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"

/** Returns a lock that has just been unlocked, with a delay of 10 s. */
function createUnlockedLock() {
  const lock = createLock()
  lock.setSettings({ delayEnabled: true, delaySeconds: 10 })
  const client = openSession(lock)
  sendCommand(client, "unlocked")
  jest.advanceTimersByTime(300)
  return { lock, client }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe("commands", () => {
  test("the response follows 300 ms of motor and carries the log entry", () => {
    const client = openSession(createLock())
    sendCommand(client, "unlocked")
    jest.advanceTimersByTime(299)
    expect(client.lastResponse).toBeUndefined()
    jest.advanceTimersByTime(1)
    expect(client.lastResponse).toMatchObject({
      result: { status: { state: "unlocked" } },
      logEntry: { sequence: 1, action: "unlock", result: "ok", label: "Phone" },
    })
  })

  test("another phone receives the new state", () => {
    const lock = createLock()
    const observer = openSession(lock)
    sendCommand(openSession(lock), "unlocked")
    jest.advanceTimersByTime(300)
    expect(observer.messages.at(-1)).toMatchObject({
      type: "status",
      status: { state: "unlocked" },
    })
  })

  test("a command that arrives at its deadline does not start", () => {
    const lock = createLock()
    const client = openSession(lock)
    jest.advanceTimersByTime(3_000)
    sendCommand(client, "unlocked", 3_000)
    expect(client.lastResponse?.error).toBe("deadline_exceeded")
    expect(lock.motorRunCount).toBe(0)
  })

  test("a command waits for the motor only until its deadline", () => {
    const lock = createLock()
    const client = openSession(lock)
    sendCommand(openSession(lock), "locked")
    sendCommand(client, "unlocked", 200)
    jest.advanceTimersByTime(200)
    expect(client.lastResponse?.error).toBe("deadline_exceeded")
    jest.advanceTimersByTime(1_000)
    expect(lock.motorRunCount).toBe(1)
  })

  test("a command that has started finishes after its connection drops", () => {
    const lock = createLock()
    const client = openSession(lock)
    sendCommand(client, "unlocked")
    client.disconnect()
    jest.advanceTimersByTime(300)
    expect(lock.state).toBe("unlocked")
  })

  test("a jam keeps the state and is logged", () => {
    const lock = createLock()
    const client = openSession(lock)
    lock.setJammed(true)
    sendCommand(client, "unlocked")
    jest.advanceTimersByTime(300)
    expect(client.lastResponse).toMatchObject({ error: "jammed", logEntry: { result: "failed" } })
    expect(lock.state).toBe("locked")
  })
})

describe("delayed locking", () => {
  test("a second unlock restarts the delay", () => {
    const { lock, client } = createUnlockedLock()
    jest.advanceTimersByTime(7_000)
    sendCommand(client, "unlocked")
    jest.advanceTimersByTime(10_300)
    expect(lock.state).toBe("unlocked")
    jest.advanceTimersByTime(300)
    expect(lock.logEntries.at(-1)).toMatchObject({ action: "auto_lock", result: "ok", label: null })
  })

  test("an unlock that is running when the delay ends cancels the auto-lock", () => {
    const { lock, client } = createUnlockedLock()
    jest.advanceTimersByTime(9_900)
    sendCommand(client, "unlocked")
    jest.advanceTimersByTime(1_300)
    expect(lock.status).toMatchObject({ state: "unlocked", relockInMs: 9_000 })
  })

  test("locking cancels the delay", () => {
    const { lock, client } = createUnlockedLock()
    sendCommand(client, "locked")
    jest.advanceTimersByTime(20_000)
    expect(lock.logEntries.map(({ action }) => action)).toEqual(["unlock", "lock"])
  })

  test.each([
    [{ delayEnabled: false }, null],
    [{ delaySeconds: 20 }, 20_000],
  ])("the change %j sets relockInMs to %s", (settings, expectedRelockInMs) => {
    const { lock } = createUnlockedLock()
    jest.advanceTimersByTime(4_000)
    openAdminSession(lock).sendRequest("set_settings", settings)
    expect(lock.status.relockInMs).toBe(expectedRelockInMs)
  })

  test("the delay stops without power and restarts with it", () => {
    const { lock } = createUnlockedLock()
    lock.losePower()
    jest.advanceTimersByTime(60_000)
    lock.restorePower()
    expect(lock.status).toMatchObject({ state: "unlocked", relockInMs: 10_000 })
  })

  test("a jammed auto-lock is logged as failed and leaves the lock unlocked", () => {
    const { lock } = createUnlockedLock()
    lock.setJammed(true)
    jest.advanceTimersByTime(10_300)
    expect(lock.logEntries.at(-1)).toMatchObject({ action: "auto_lock", result: "failed" })
    expect(lock.status).toMatchObject({ state: "unlocked", relockInMs: null })
  })

  test.each([
    ["DLC-200", { delaySeconds: 4 }],
    ["DLC-200", { delaySeconds: 3_601 }],
    ["DLC-100", { openingTimeSeconds: 5 }],
  ] as const)("a %s refuses %j and changes nothing", (model, settings) => {
    const lock = createLock({ model })
    const response = openAdminSession(lock).sendRequest("set_settings", {
      delayEnabled: true,
      ...settings,
    })
    expect(response?.error).toBe("invalid_request")
    expect(lock.status.settings.delayEnabled).toBe(false)
  })
})
