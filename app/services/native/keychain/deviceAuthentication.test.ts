import { setGenericPassword, STORAGE_TYPE } from "react-native-keychain"

import { createKeychainError, fakeKeychainModule as keychain } from "test/native/fakeKeychainModule"

import { deviceAuthentication } from "./deviceAuthentication"

jest.mock("react-native-keychain", () =>
  jest.requireActual("test/native/fakeKeychainModule").loadLibrary(),
)

const TITLE = "Unlock Lock Control"
const authenticate = () => deviceAuthentication.authenticate(TITLE)

async function completeFirstRun() {
  await authenticate()
  keychain.resetPrompts()
}

afterEach(() => jest.restoreAllMocks())

describe.each(["android", "ios"] as const)("on %s", (platform) => {
  beforeEach(() => keychain.reset(platform))

  test("the first run succeeds after exactly one prompt", async () => {
    expect(await authenticate()).toBe("success")
    expect(keychain.promptTitles).toEqual([TITLE])
  })

  test("a later run succeeds after exactly one prompt", async () => {
    await completeFirstRun()

    expect(await authenticate()).toBe("success")
    expect(keychain.promptTitles).toEqual([TITLE])
  })

  test("a missing sentinel does not count as success", async () => {
    keychain.promptErrorCode = "E_AUTH_CANCELED"

    expect(await authenticate()).toBe("cancelled")
  })

  test.each([
    ["E_AUTH_CANCELED", "cancelled"],
    ["E_AUTH_ERROR", "failed"],
    ["E_BIOMETRIC_LOCKOUT", "locked_out"],
    ["E_BIOMETRIC_LOCKOUT_PERMANENT", "locked_out"],
    ["E_PASSCODE_NOT_SET", "unavailable"],
  ])("%s gives %s without a second prompt", async (code, expectedResult) => {
    await completeFirstRun()
    keychain.promptErrorCode = code

    expect(await authenticate()).toBe(expectedResult)
    expect(keychain.promptTitles).toHaveLength(1)
  })

  test("a phone without a passcode is unavailable", async () => {
    keychain.hasPasscode = false

    expect(await authenticate()).toBe("unavailable")
  })

  test("a sentinel that can never be read back fails", async () => {
    jest.spyOn(keychain, "getGenericPasswordForOptions").mockResolvedValue(false)

    expect(await authenticate()).toBe("failed")
  })

  test("a failed availability check fails instead of rejecting or opening the app", async () => {
    jest
      .spyOn(keychain, "isPasscodeAuthAvailable")
      .mockRejectedValue(createKeychainError("E_INTERNAL_ERROR"))

    expect(await authenticate()).toBe("failed")
  })
})

describe("with the Android Keystore", () => {
  beforeEach(() => keychain.reset("android"))

  test("a sentinel under an unauthenticated cipher does not count as success", async () => {
    await setGenericPassword("sentinel", "sentinel", {
      service: "app-lock",
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    keychain.promptErrorCode = "E_AUTH_CANCELED"

    expect(await authenticate()).toBe("cancelled")
  })

  test("an invalidated sentinel is recreated behind a prompt", async () => {
    await completeFirstRun()
    keychain.invalidateKeys()

    expect(await authenticate()).toBe("success")
    expect(keychain.promptTitles).toEqual([TITLE])
  })

  test("a sentinel whose key was replaced is recreated behind a prompt", async () => {
    await completeFirstRun()
    jest
      .spyOn(keychain, "getGenericPasswordForOptions")
      .mockRejectedValueOnce(createKeychainError("E_INTERNAL_ERROR"))

    expect(await authenticate()).toBe("success")
    expect(keychain.promptTitles).toEqual([TITLE])
  })

  test("an invalidated key left by a cancelled first run does not lock the user out", async () => {
    keychain.promptErrorCode = "E_AUTH_CANCELED"
    await completeFirstRun()
    keychain.invalidateKeys()

    expect(await authenticate()).toBe("success")
    expect(keychain.promptTitles).toEqual([TITLE])
  })
})
