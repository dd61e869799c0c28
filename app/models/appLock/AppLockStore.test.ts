import type { AuthenticationResult } from "app/services/AppServices"
import { seedSettings } from "dev/fixtures/seedPhone"
import { launchStores } from "test/launchStores"
import { type TestPhone, TestSite } from "test/TestSite"
import { advanceTime } from "test/time"

let site: TestSite
let phone: TestPhone

beforeEach(() => {
  site = new TestSite()
  phone = site.phone
  seedSettings(phone, { appLock: null })
  phone.deviceAuthentication.isEnrolled = true
  phone.deviceAuthentication.scriptedResult = null
})

async function answerPrompt(result: AuthenticationResult) {
  phone.deviceAuthentication.answerPrompt(result)
  await advanceTime(0)
}

async function launchAndAuthenticate() {
  const app = await launchStores(phone)
  await answerPrompt("success")
  return app
}

async function stayInBackground(durationMs: number) {
  phone.appState.setStatus("background")
  await advanceTime(durationMs)
  phone.appState.setStatus("active")
  await advanceTime(0)
}

describe("at launch", () => {
  test("stays locked until the prompt succeeds", async () => {
    const { appLock } = await launchStores(phone)
    expect(appLock.isLocked).toBe(true)
    await answerPrompt("success")
    expect(appLock.isLocked).toBe(false)
  })

  test.each(["cancelled", "failed", "locked_out"] as const)(
    "stays locked after %s",
    async (result) => {
      const { appLock } = await launchStores(phone)
      await answerPrompt(result)
      expect(appLock).toMatchObject({ isLocked: true, failure: result, isPrompting: false })
    },
  )

  test("connects to locks behind the prompt", async () => {
    const lock = site.addPairedLock()
    const app = await launchStores(phone)
    await app.waitUntilConnected(lock)
    expect(app.appLock.isLocked).toBe(true)
  })

  test("prompts only once the app is active", async () => {
    phone.appState.setStatus("inactive")
    await launchStores(phone)
    expect(phone.deviceAuthentication.promptCount).toBe(0)
    phone.appState.setStatus("active")
    expect(phone.deviceAuthentication.promptCount).toBe(1)
  })
})

describe("the prompt", () => {
  test.each(["inactive", "background"] as const)(
    "does not loop when it makes the app %s and is then cancelled",
    async (status) => {
      await launchStores(phone)
      phone.appState.setStatus(status)
      await answerPrompt("cancelled")
      phone.appState.setStatus("active")
      await advanceTime(5_000)
      expect(phone.deviceAuthentication.promptCount).toBe(1)
    },
  )

  test("is not opened twice by a double tap", async () => {
    const { appLock } = await launchStores(phone)
    await answerPrompt("cancelled")
    void appLock.unlock()
    void appLock.unlock()
    expect(phone.deviceAuthentication.promptCount).toBe(2)
  })

  test("succeeds after a passcode screen that backgrounded the app", async () => {
    const { appLock } = await launchStores(phone)
    await stayInBackground(8_000)
    await answerPrompt("success")
    expect(appLock.isLocked).toBe(false)
    expect(phone.deviceAuthentication.promptCount).toBe(1)
  })

  test("can be retried after backgrounding left it pending forever", async () => {
    jest
      .spyOn(phone.deviceAuthentication, "authenticate")
      .mockReturnValueOnce(new Promise(() => undefined))
    const { appLock } = await launchStores(phone)
    await stayInBackground(5_000)
    void appLock.unlock()
    await answerPrompt("success")
    expect(appLock.isLocked).toBe(false)
  })

  test("is reported as stalled while a retry waits behind a pending prompt", async () => {
    jest
      .spyOn(phone.deviceAuthentication, "authenticate")
      .mockReturnValue(new Promise(() => undefined))
    const { appLock } = await launchStores(phone)
    await stayInBackground(5_000)
    expect(appLock.isPromptStalled).toBe(false)
    void appLock.unlock()
    expect(appLock.isPromptStalled).toBe(true)
  })

  test("ignores a success from before a background timeout", async () => {
    const { appLock } = await launchStores(phone)
    phone.appState.setStatus("background")
    await advanceTime(120_000)
    phone.appState.setStatus("inactive")
    await answerPrompt("success")
    expect(appLock.isLocked).toBe(true)
  })

  test("replaces a pending settings prompt after a background timeout", async () => {
    const { appLock } = await launchAndAuthenticate()
    void appLock.setEnabled(false)
    await stayInBackground(120_000)
    expect(phone.deviceAuthentication.openPromptTitle).toBe("Open Lock Control")
  })
})

describe("on return", () => {
  test.each([
    [59_000, false],
    [60_000, true],
  ])("after %i ms in the background, isLocked is %s", async (durationMs, isLocked) => {
    const { appLock } = await launchAndAuthenticate()
    await stayInBackground(durationMs)
    expect(appLock.isLocked).toBe(isLocked)
  })

  test.each([
    ["was set back", -3_600_000],
    ["ran on while the monotonic clock slept", 60_000],
  ])("locks if the wall clock %s", async (_, offsetMs) => {
    const { appLock } = await launchAndAuthenticate()
    phone.appState.setStatus("background")
    phone.clock.wallTimeOffsetMs = offsetMs
    phone.appState.setStatus("active")
    expect(appLock.isLocked).toBe(true)
  })

  test("does not count time under a system overlay", async () => {
    const { appLock } = await launchAndAuthenticate()
    phone.appState.setStatus("inactive")
    await advanceTime(120_000)
    phone.appState.setStatus("active")
    expect(appLock.isLocked).toBe(false)
  })

  test("opens with the notice if the passcode was removed", async () => {
    const { appLock } = await launchAndAuthenticate()
    phone.deviceAuthentication.isEnrolled = false
    await stayInBackground(120_000)
    expect(appLock).toMatchObject({ isLocked: false, isEnabled: false, hasUnavailableNotice: true })
  })
})

describe("turning it off", () => {
  test.each(["cancelled", "failed", "locked_out"] as const)(
    "is refused after %s",
    async (result) => {
      const { appLock } = await launchAndAuthenticate()
      void appLock.setEnabled(false)
      await answerPrompt(result)
      expect(appLock.isEnabled).toBe(true)
    },
  )

  test("stops the prompts after authentication", async () => {
    const { appLock } = await launchAndAuthenticate()
    void appLock.setEnabled(false)
    await answerPrompt("success")
    await stayInBackground(120_000)
    expect(appLock.isLocked).toBe(false)
  })
})

describe("on a phone without authentication", () => {
  beforeEach(() => {
    phone.deviceAuthentication.isEnrolled = false
  })

  test("opens with the notice and the setting off", async () => {
    const { appLock } = await launchStores(phone)
    expect(appLock).toMatchObject({ isLocked: false, isEnabled: false, hasUnavailableNotice: true })
  })

  test("does not repeat a dismissed notice after a restart", async () => {
    const app = await launchStores(phone)
    await app.appLock.dismissNotice()
    app.launcher.stop()
    const { appLock } = await launchStores(phone)
    expect(appLock.hasUnavailableNotice).toBe(false)
  })

  test("notices a new passcode on return", async () => {
    const { appLock } = await launchStores(phone)
    phone.deviceAuthentication.isEnrolled = true
    await stayInBackground(20_000)
    expect(appLock).toMatchObject({ isAvailable: true, hasUnavailableNotice: false })
  })
})
