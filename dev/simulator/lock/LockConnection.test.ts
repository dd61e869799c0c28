import fc from "fast-check"

import {
  createCredential,
  createLock,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"
import { RawClient } from "dev/simulator/testing/RawClient"

function expectDisconnectionAfter(client: RawClient, delayMs: number) {
  jest.advanceTimersByTime(delayMs - 1)
  expect(client.isConnected).toBe(true)
  jest.advanceTimersByTime(1)
  expect(client.isConnected).toBe(false)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

test("a connection with no open_session ends after 10 s", () => {
  expectDisconnectionAfter(new RawClient(createLock()), 10_000)
})

test("a session ends 90 s after its last request", () => {
  const client = openSession(createLock())
  jest.advanceTimersByTime(60_000)
  client.sendRequest("get_status")
  expectDisconnectionAfter(client, 90_000)
})

test("an unknown credential is rejected, and the connection ends 1 s later", () => {
  const client = openSession(createLock(), createCredential(createLock()))
  expect(client.messages).toEqual([{ type: "rejected", error: "unknown_credential" }])
  expectDisconnectionAfter(client, 1_000)
})

test("a wrong credential key ends the connection with no answer", () => {
  const lock = createLock()
  const client = openSession(lock, { ...createCredential(lock), key: new Uint8Array(32) })
  expect(client).toMatchObject({ isConnected: false, messages: [] })
})

test("a second subscription ends the connection", () => {
  const client = openSession(createLock())
  client.lockListener.onSubscribe()
  expect(client.isConnected).toBe(false)
})

test("the identity point ends the connection", () => {
  const client = new RawClient(createLock())
  client.sendMessage({
    type: "start_pin_handshake",
    level: "user",
    nonce: new Uint8Array(16),
    point: new Uint8Array(32),
  })
  expect(client.isConnected).toBe(false)
})

test("a command before open_session is forbidden", () => {
  const lock = createLock()
  const client = new RawClient(lock)
  client.startCredentialHandshake(createCredential(lock))
  sendCommand(client, "unlocked")
  expect(client.lastResponse?.error).toBe("forbidden")
})

test("create_credential is forbidden outside a PIN handshake", () => {
  const client = openSession(createLock())
  expect(client.sendRequest("create_credential", { label: "Copy" })?.error).toBe("forbidden")
})

test("an unknown request type is refused and keeps the connection", () => {
  const client = openSession(createLock())
  expect(client.sendRequest("toggle")?.error).toBe("invalid_request")
  expect(client.isConnected).toBe(true)
})

test.each([1, 3])("a second request with id %i is refused", (id) => {
  const client = openSession(createLock())
  client.sendMessage({ id, type: "get_status" })
  expect(client.messages.at(-1)).toEqual({ id, error: "invalid_request" })
})

test("a second credential handshake ends the connection", () => {
  const lock = createLock()
  const client = new RawClient(lock)
  const { credentialId } = createCredential(lock)
  const handshake = { type: "start_credential_handshake", credentialId, nonce: new Uint8Array(16) }
  client.sendMessage(handshake)
  expect(client.isConnected).toBe(true)
  client.sendMessage(handshake)
  expect(client.isConnected).toBe(false)
})

test("a frame of arbitrary bytes ends only its own connection", () => {
  const lock = createLock()
  const otherClient = openSession(lock)
  const credential = createCredential(lock)
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), fc.boolean(), (body, hasSession) => {
      const client = hasSession ? openSession(lock, credential) : new RawClient(lock)
      client.lockListener.onPacket(Uint8Array.of(0, body.length, ...body))
      expect([client.isConnected, otherClient.isConnected]).toEqual([false, true])
    }),
    { seed: 1 },
  )
})
