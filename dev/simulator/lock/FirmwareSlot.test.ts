import { buildFirmwareImage } from "dev/firmware/buildFirmwareImage"
import { createLock, openAdminSession } from "dev/simulator/testing/lockSetup"
import type { RawClient } from "dev/simulator/testing/RawClient"

function startUpdate(client: RawClient, imageByteCount = 100) {
  return client.sendRequest("start_firmware_update", { imageByteCount })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test.each([
  [{ battery: 29 }, "battery_low"],
  [{ battery: 30 }, undefined],
  [{ model: "DLC-100" }, "invalid_request"],
] as const)("starting an update on a lock with %j gives the error %s", (options, expectedError) => {
  expect(startUpdate(openAdminSession(createLock(options)))?.error).toBe(expectedError)
})

test("the slot is busy until the transferring connection ends", () => {
  const lock = createLock()
  const [firstClient, secondClient] = [openAdminSession(lock), openAdminSession(lock)]
  startUpdate(firstClient)
  expect(startUpdate(secondClient)?.error).toBe("busy")
  firstClient.disconnect()
  expect(startUpdate(secondClient)?.result).toEqual({})
})

test.each([
  [
    "a write at another offset than the next",
    "write_firmware",
    { offset: 1, data: new Uint8Array(1) },
  ],
  ["a write past the image's end", "write_firmware", { offset: 0, data: new Uint8Array(101) }],
  ["a commit of an incomplete image", "commit_firmware", {}],
])("%s is refused", (_description, type, fields) => {
  const client = openAdminSession(createLock())
  startUpdate(client)
  expect(client.sendRequest(type, fields)?.error).toBe("invalid_request")
})

test.each([
  ["fits in 16 packets is accepted", 2_800, undefined],
  ["needs 17 packets is refused", 2_900, "invalid_request"],
])("a write that %s", (_description, byteCount, expectedError) => {
  const client = openAdminSession(createLock())
  startUpdate(client, byteCount)
  const data = new Uint8Array(byteCount)
  expect(client.sendRequest("write_firmware", { offset: 0, data })?.error).toBe(expectedError)
})

test("a rejected image is logged and leaves the firmware running", () => {
  const lock = createLock({ firmwareVersion: "1.2.0" })
  const client = openAdminSession(lock)
  const data = buildFirmwareImage({ model: "DLC-100", version: "2.0.0", payloadByteCount: 16 })
  startUpdate(client, data.length)
  client.sendRequest("write_firmware", { offset: 0, data })
  expect(client.sendRequest("commit_firmware")).toMatchObject({
    error: "image_rejected",
    logEntry: { action: "firmware", result: "failed" },
  })
  expect(lock).toMatchObject({ firmwareVersion: "1.2.0", isRunning: true })
})
