import { waitForResult } from "test/time"
import { expectLockError, TransportHarness } from "test/transport/TransportHarness"

import type { ShareClaims } from "./LockTransport"

const CLAIMS: ShareClaims = { shareEpoch: 0, afterSequence: 0, expiresAt: null, label: "Guest" }

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

function createScenario(claims: Partial<ShareClaims> = {}) {
  const harness = new TransportHarness()
  const { transport, bleId } = harness
  const issuer = harness.lock.provisionCredential("user", "Owner")
  const share = transport.createShareCredential(issuer, { ...CLAIMS, ...claims })
  return { harness, transport, bleId, issuer, share }
}

describe("share credential", () => {
  test("unlocks under the share's label", async () => {
    const { harness, transport, bleId, share } = createScenario()
    await harness.connect(share.credential)
    const logEntry = await waitForResult(transport.command(bleId, "unlock"))
    expect(logEntry).toMatchObject({ result: "ok", label: "Guest" })
  })

  test("works with the largest claims", async () => {
    const { harness, share } = createScenario({
      label: "é".repeat(100),
      afterSequence: Number.MAX_SAFE_INTEGER,
      expiresAt: 8e15,
    })
    expect((await harness.connect(share.credential)).model).toBe("DLC-200")
  })

  test("fails with share_expired after its expiry", async () => {
    const { harness, share } = createScenario({ expiresAt: Date.now() + 60_000 })
    await jest.advanceTimersByTimeAsync(60_000)
    await expectLockError(harness.startConnect(share.credential), "share_expired")
  })

  test("ends an open session with share_expired", async () => {
    const { harness, share } = createScenario({ expiresAt: Date.now() + 10_000 })
    await harness.connect(share.credential)
    await jest.advanceTimersByTimeAsync(31_000)
    expect(harness.disconnectionCodes).toEqual(["share_expired"])
  })

  test("fails with revoked after revokeShare", async () => {
    const { harness, transport, bleId, issuer, share } = createScenario()
    await harness.connect(issuer)
    await waitForResult(transport.revokeShare(bleId, share.shareId, null))
    await expectLockError(harness.startConnect(share.credential), "revoked")
  })

  test("cannot issue another share", () => {
    const { transport, share } = createScenario()
    expect(() => transport.createShareCredential(share.credential, CLAIMS)).toThrow(
      expect.objectContaining({ code: "forbidden" }),
    )
  })

  test("has its issuer's credential id", () => {
    const { transport, issuer, share } = createScenario()
    expect(transport.getCredentialId(share.credential)).toBe(transport.getCredentialId(issuer))
  })

  test("is distinguished from a PIN credential and from other text", () => {
    const { transport, issuer, share } = createScenario()
    const texts = [share.credential, issuer, "", "AQ", "no base64!", "A".repeat(200)]
    expect(texts.filter((text) => transport.isShareCredential(text))).toEqual([share.credential])
  })
})
