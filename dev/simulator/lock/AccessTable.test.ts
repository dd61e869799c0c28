import range from "lodash/range"

import { resultSchemas } from "core/protocol/responses"
import {
  checkAccess,
  createCredential,
  createLock,
  createShare,
  openAdminSession,
  openSession,
  sendCommand,
} from "dev/simulator/testing/lockSetup"
import { RawClient } from "dev/simulator/testing/RawClient"

function listGrants(client: RawClient) {
  return resultSchemas.list_grants.parse(client.sendRequest("list_grants", { offset: 0 })?.result)
    .grants
}

function revokeGrant(client: RawClient, label: string) {
  const grantId = listGrants(client).find((grant) => grant.label === label)?.grantId
  return client.sendRequest("revoke_grant", { grantId })
}

function revokeShare(
  client: RawClient,
  { shareId }: { shareId: Uint8Array },
  expiresAt: number | null = null,
) {
  return client.sendRequest("revoke_share", { shareId, expiresAt })
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

describe("PIN change", () => {
  test.each([
    ["user", ["accepted", "unknown_credential", "accepted", "revoked"]],
    ["admin", ["accepted", "accepted", "unknown_credential", "unknown_credential"]],
  ] as const)(
    "a new %s PIN ends the access that depended on the old one",
    (level, expectedOutcomes) => {
      const lock = createLock()
      const caller = createCredential(lock, level)
      const otherAdmin = createCredential(lock, "admin")
      const credentials = [
        caller,
        createCredential(lock, "user"),
        otherAdmin,
        createShare(otherAdmin),
      ]
      openAdminSession(lock, caller).sendRequest("set_pin", { level, pin: "0011" })
      expect(credentials.map((credential) => checkAccess(lock, credential))).toEqual(
        expectedOutcomes,
      )
    },
  )

  test("only the new PIN is accepted afterwards", () => {
    const lock = createLock({ userPin: "2222" })
    openAdminSession(lock).sendRequest("set_pin", { level: "user", pin: "0011" })
    const client = new RawClient(lock)
    expect(client.startPinHandshake("user", "2222").isPinCorrect).toBe(false)
    expect(client.startPinHandshake("user", "0011").isPinCorrect).toBe(true)
  })

  test("every other connection ends, a PIN handshake in progress included", () => {
    const lock = createLock()
    const clients = [
      openSession(lock, createCredential(lock, "admin")),
      new RawClient(lock),
      openAdminSession(lock),
    ]
    clients[1]!.startPinHandshake("user", lock.pins.user)
    clients[2]!.sendRequest("set_pin", { level: "user", pin: "0011" })
    expect(clients.map(({ isConnected }) => isConnected)).toEqual([false, false, true])
  })

  test.each([
    ["999999", "pin_conflict"],
    ["123", "invalid_request"],
    ["12a4", "invalid_request"],
  ])("the user PIN %s is refused with %s", (pin, expectedError) => {
    const lock = createLock({ userPin: "2222", adminPin: "999999" })
    const response = openAdminSession(lock).sendRequest("set_pin", { level: "user", pin })
    expect(response?.error).toBe(expectedError)
    expect(lock.pins.user).toBe("2222")
  })
})

describe("revocation", () => {
  test("an unused share can be revoked", () => {
    const lock = createLock()
    const issuer = createCredential(lock)
    const share = createShare(issuer)
    revokeShare(openSession(lock, issuer), share)
    expect(checkAccess(lock, share)).toBe("revoked")
  })

  test("revoking a share in use ends its connection and its waiting command", () => {
    const lock = createLock()
    const issuer = createCredential(lock)
    const share = createShare(issuer)
    const shareClient = openSession(lock, share)
    sendCommand(openSession(lock), "locked")
    sendCommand(shareClient, "unlocked")
    revokeShare(openSession(lock, issuer), share)
    jest.advanceTimersByTime(1_000)
    expect(shareClient.lastResponse?.error).toBe("revoked")
    expect(shareClient.isConnected).toBe(false)
    expect(lock.state).toBe("locked")
  })

  test("revoke_share does not affect another issuer's share", () => {
    const lock = createLock()
    const share = createShare(createCredential(lock))
    revokeShare(openSession(lock), share)
    expect(checkAccess(lock, share)).toBe("accepted")
  })

  test("a used share is listed under its issuer", () => {
    const lock = createLock()
    const issuer = createCredential(lock)
    openSession(lock, createShare(issuer, { label: "Sam" }))
    const grants = listGrants(openAdminSession(lock, issuer))
    expect(grants).toMatchObject([
      { accessType: "user", isCaller: true, issuerGrantId: null },
      { accessType: "share", label: "Sam", issuerGrantId: grants[0]!.grantId },
    ])
  })

  test.each([
    ["Guest", ["accepted", "revoked"]],
    ["Issuer", ["unknown_credential", "unknown_credential"]],
  ])("revoking the grant %s ends it and what it issued", (label, expectedOutcomes) => {
    const lock = createLock()
    const issuer = createCredential(lock, "user", "Issuer")
    const share = createShare(issuer, { label: "Guest" })
    openSession(lock, share)
    revokeGrant(openAdminSession(lock), label)
    expect([checkAccess(lock, issuer), checkAccess(lock, share)]).toEqual(expectedOutcomes)
  })

  test("the caller cannot revoke its own grant", () => {
    const lock = createLock()
    const client = openAdminSession(lock, createCredential(lock, "admin", "Caller"))
    expect(revokeGrant(client, "Caller")?.error).toBe("invalid_request")
  })
})

describe("table limits", () => {
  test("the 51st credential is refused at level user", () => {
    const lock = createLock()
    range(50).forEach(() => createCredential(lock))
    const client = new RawClient(lock)
    client.startPinHandshake("user", lock.pins.user)
    expect(client.sendRequest("create_credential", { label: "" })?.error).toBe("table_full")
  })

  test("the 51st credential at level admin replaces the least recently used user credential", () => {
    const lock = createLock()
    const credentials = range(50).map((index) =>
      createCredential(lock, index === 0 ? "admin" : "user"),
    )
    jest.advanceTimersByTime(1_000)
    checkAccess(lock, credentials[1]!)
    createCredential(lock, "admin")
    const outcomes = credentials.slice(0, 4).map((credential) => checkAccess(lock, credential))
    expect(outcomes).toEqual(["accepted", "accepted", "unknown_credential", "accepted"])
  })

  test("the 251st share is refused until a record has expired", () => {
    const lock = createLock()
    const issuer = createCredential(lock)
    const client = openSession(lock, issuer)
    range(250).forEach(() => revokeShare(client, createShare(issuer), Date.now() + 1_000))
    expect(checkAccess(lock, createShare(issuer))).toBe("table_full")
    jest.advanceTimersByTime(1_000)
    expect(checkAccess(lock, createShare(issuer))).toBe("accepted")
  })
})
