import { ACCESSIBLE, STORAGE_TYPE } from "react-native-keychain"

import { createKeychainError, fakeKeychainModule as keychain } from "test/native/fakeKeychainModule"

import { deviceAuthentication } from "./deviceAuthentication"
import { KeychainCredentialStorage } from "./KeychainCredentialStorage"

jest.mock("react-native-keychain", () =>
  jest.requireActual("test/native/fakeKeychainModule").loadLibrary(),
)

const STORAGE_ERROR = createKeychainError("E_STORAGE_ACCESS_ERROR")
const storage = new KeychainCredentialStorage("credential")

async function setSecrets(secrets: string[]) {
  for (const secret of secrets) {
    await storage.setSecret("lock-1", secret)
  }
}

beforeEach(() => keychain.reset("ios"))
afterEach(() => jest.restoreAllMocks())

test("a lock without a secret has null", async () => {
  expect(await storage.getSecret("lock-1")).toBeNull()
})

test("an unreadable keychain rejects rather than reporting no secret", async () => {
  jest.spyOn(keychain, "getGenericPasswordForOptions").mockRejectedValue(STORAGE_ERROR)

  await expect(storage.getSecret("lock-1")).rejects.toBe(STORAGE_ERROR)
})

describe.each([{ secrets: ["first", "latest"] }, { secrets: ["first", "second", "latest"] }])(
  "after writing $secrets",
  ({ secrets }) => {
    beforeEach(() => setSecrets(secrets))

    test("only the latest secret is stored", async () => {
      expect(await storage.getSecret("lock-1")).toBe("latest")
      expect(keychain.items.size).toBe(1)
    })

    test("a failed overwrite keeps the old secret", async () => {
      keychain.failNextWrite()

      await expect(storage.setSecret("lock-1", "new")).rejects.toThrow("E_STORAGE_ACCESS_ERROR")

      expect(await storage.getSecret("lock-1")).toBe("latest")
    })

    test("a write after an interrupted one takes effect", async () => {
      jest.spyOn(keychain, "resetGenericPasswordForOptions").mockRejectedValueOnce(STORAGE_ERROR)
      await expect(storage.setSecret("lock-1", "interrupted")).rejects.toBe(STORAGE_ERROR)

      await storage.setSecret("lock-1", "new")

      expect(await storage.getSecret("lock-1")).toBe("new")
    })

    test("removal leaves no item", async () => {
      await storage.removeSecret("lock-1")

      expect(keychain.items.size).toBe(0)
    })
  },
)

test("concurrent writes apply in call order", async () => {
  await setSecrets(["first"])

  await Promise.all([storage.setSecret("lock-1", "second"), storage.setSecret("lock-1", "third")])

  expect(await storage.getSecret("lock-1")).toBe("third")
})

test("a secret stays on this phone and needs no authentication", async () => {
  await setSecrets(["first"])

  const options = [...keychain.items.values()][0]?.options
  expect(options).toMatchObject({
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  })
  expect(options).not.toHaveProperty("accessControl")
})

test("getLockIds lists the locks without the app lock's sentinel or its prompt", async () => {
  await deviceAuthentication.authenticate("Unlock")
  keychain.resetPrompts()
  await setSecrets(["first", "second"])
  await storage.setSecret("lock-2", "first")

  expect(await storage.getLockIds()).toEqual(["lock-1", "lock-2"])
  expect(keychain.promptTitles).toEqual([])
})

test("getLockIds omits the locks of another namespace", async () => {
  await new KeychainCredentialStorage("other-credential").setSecret("lock-1", "first")

  expect(await storage.getLockIds()).toEqual([])
})
