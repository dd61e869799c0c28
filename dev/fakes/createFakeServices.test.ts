import { createFakeServices } from "./createFakeServices"

test("a scripted write failure changes nothing and affects one write", async () => {
  const { keyValueStorage } = createFakeServices()
  keyValueStorage.faults.failNext("write")

  await expect(keyValueStorage.setMany({ first: "1" })).rejects.toThrow("write failure")
  await keyValueStorage.setMany({ second: "2" })

  expect(keyValueStorage.getSnapshot()).toEqual({ second: "2" })
})

test("a storage observer receives writes, reads and removals in order", async () => {
  const { credentialStorage } = createFakeServices()
  const listener = jest.fn()
  credentialStorage.subscribeToAccess(listener)

  await credentialStorage.setSecret("lock", "secret")
  await credentialStorage.getSecret("lock")
  await credentialStorage.removeSecret("lock")

  expect(listener.mock.calls).toEqual([
    [{ operation: "write", entries: { lock: "secret" } }],
    [{ operation: "read", entries: { lock: "secret" } }],
    [{ operation: "remove", entries: { lock: null } }],
  ])
})

test("an unscripted prompt resolves with its answer", async () => {
  const { deviceAuthentication } = createFakeServices()
  deviceAuthentication.isEnrolled = true
  deviceAuthentication.scriptedResult = null

  const result = deviceAuthentication.authenticate("Unlock")
  deviceAuthentication.answerPrompt("failed")

  await expect(result).resolves.toBe("failed")
})

test("a launch URL is delivered once", () => {
  const { incomingUrls } = createFakeServices()
  const listener = jest.fn()
  incomingUrls.openUrl("digitallockcontrol://share")

  const unsubscribe = incomingUrls.subscribe(listener)
  unsubscribe()
  incomingUrls.subscribe(listener)

  expect(listener.mock.calls).toEqual([["digitallockcontrol://share"]])
})
