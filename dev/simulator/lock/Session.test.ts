import {
  checkAccess,
  createCredential,
  createLock,
  createShare,
  openAdminSession,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"

const ADMIN_REQUESTS: [string, object][] = [
  ["set_settings", { delayEnabled: true }],
  ["set_pin", { level: "user", pin: "1111" }],
  ["list_grants", { offset: 0 }],
  ["revoke_grant", { grantId: new Uint8Array(12) }],
  ["start_firmware_update", { imageByteCount: 100 }],
  ["write_firmware", { offset: 0, data: new Uint8Array(1) }],
  ["commit_firmware", {}],
]

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe("admin rights", () => {
  test.each(ADMIN_REQUESTS)("a stored admin-level credential may not send %s", (type, fields) => {
    const lock = createLock()
    const client = openSession(lock, createCredential(lock, "admin"))
    expect(client.sendRequest(type, fields)?.error).toBe("forbidden")
  })

  test.each(ADMIN_REQUESTS)("a share may not send %s", (type, fields) => {
    const lock = createLock()
    const client = openSession(lock, createShare(createCredential(lock, "admin")))
    expect(client.sendRequest(type, fields)?.error).toBe("forbidden")
  })

  test("a share may not prove the admin PIN", () => {
    const lock = createLock()
    const client = openSession(lock, createShare(createCredential(lock)))
    expect(client.runAdminHandshake(lock.pins.admin)?.error).toBe("forbidden")
  })

  test("admin rights end with the connection", () => {
    const lock = createLock()
    const credential = createCredential(lock)
    openAdminSession(lock, credential).disconnect()
    const client = openSession(lock, credential)
    expect(client.sendRequest("list_grants", { offset: 0 })?.error).toBe("forbidden")
  })

  test("a wrong confirmation tag ends the connection", () => {
    const client = openSession(createLock())
    const { nonce, point } = client.createInitiator("admin", "000000")
    client.sendRequest("start_admin_handshake", { nonce, point })
    client.sendRequest("confirm_admin_handshake", { tag: new Uint8Array(32), phoneTimeMs: 0 })
    expect(client.isConnected).toBe(false)
  })
})

describe("share expiry", () => {
  test("an expired share is refused although the phone's clock was set back", () => {
    const lock = createLock()
    const issuedAt = Date.now()
    const share = createShare(createCredential(lock), { expiresAt: issuedAt + 60_000 })
    expect(checkAccess(lock, share)).toBe("accepted")
    jest.advanceTimersByTime(60_000)
    jest.setSystemTime(issuedAt)
    expect(checkAccess(lock, share)).toBe("share_expired")
  })

  test("the phone's time counts when it is later than the lock's", () => {
    const lock = createLock()
    const share = createShare(createCredential(lock), { expiresAt: Date.now() + 60_000 })
    expect(checkAccess(lock, share, Date.now() + 60_000)).toBe("share_expired")
  })

  test("a share that expires during a session cannot move the lock", () => {
    const lock = createLock()
    const client = openSession(
      lock,
      createShare(createCredential(lock), { expiresAt: Date.now() + 5_000 }),
    )
    jest.advanceTimersByTime(5_000)
    sendCommand(client, "unlocked")
    expect(client.lastResponse?.error).toBe("share_expired")
    expect(client.isConnected).toBe(false)
    expect(lock.motorRunCount).toBe(0)
  })

  test("a ticket sealed without the issuer's key is refused", () => {
    const lock = createLock()
    const share = createShare({ ...createCredential(lock), key: new Uint8Array(32) })
    expect(checkAccess(lock, share)).toBe("unknown_credential")
  })
})
