import { fromHex, toHex } from "@exodus/bytes/hex.js"
import mapValues from "lodash/mapValues"

import vectors from "dev/fixtures/protocol-vectors.json"

import { computeTag, createSid, deriveGenerator, deriveIsk, multiplyPoint } from "./cpace"
import { getFrameBody } from "./frames"
import { SecureChannel } from "./SecureChannel"
import { createCredentialSalt, deriveSessionKeys, hashChallenge } from "./sessionKeys"
import { deriveTicketKey, sealTicket } from "./tickets"

const { challenge, credential, credentialSession, pinHandshake, share, shareSession } = vectors
const BYTE_STRING_KEYS = ["nonce", "point", "tag", "credentialId", "key", "ticket"]

function decodeByteStrings(message: object): object {
  return mapValues(message, (value: unknown, key) => {
    if (typeof value === "string" && BYTE_STRING_KEYS.includes(key)) {
      return fromHex(value)
    }
    return typeof value === "object" && value ? decodeByteStrings(value) : value
  })
}

describe.each([
  { name: "challenge", key: null, frames: [challenge] },
  { name: "start_pin_handshake", key: null, frames: [pinHandshake.startPinHandshake] },
  { name: "pin_reply", key: null, frames: [pinHandshake.pinReply] },
  { name: "credential handshake", key: null, frames: [credentialSession.startCredentialHandshake] },
  { name: "share handshake", key: null, frames: [shareSession.startCredentialHandshake] },
  {
    name: "create_credential request",
    key: pinHandshake.sessionKeys.phoneToLock,
    frames: [pinHandshake.createCredential],
  },
  {
    name: "create_credential response",
    key: pinHandshake.sessionKeys.lockToPhone,
    frames: [pinHandshake.createCredentialResponse],
  },
  {
    name: "credential session",
    key: credentialSession.sessionKeys.phoneToLock,
    frames: [credentialSession.openSession, credentialSession.setLockState],
  },
  {
    name: "share session",
    key: shareSession.sessionKeys.phoneToLock,
    frames: [shareSession.openSession, shareSession.setLockState],
  },
])("$name", ({ key, frames }) => {
  function createChannel() {
    const channel = new SecureChannel()
    if (key) {
      channel.setSendKey(fromHex(key))
      channel.setReceiveKey(fromHex(key))
    }
    return channel
  }

  test("encodes to the expected frames", () => {
    const channel = createChannel()
    for (const { message, frame } of frames) {
      expect(toHex(channel.createFrame(decodeByteStrings(message)))).toBe(frame)
    }
  })

  test("decodes to the expected messages", () => {
    const channel = createChannel()
    for (const { message, frame } of frames) {
      channel.appendPacket(fromHex(frame))
      expect(channel.readMessage()?.message).toEqual(decodeByteStrings(message))
    }
  })
})

describe("CPace", () => {
  const cpace = mapValues(pinHandshake.cpace, (hex) => fromHex(hex))

  test("builds sid from the challenge hash and the phone's nonce", () => {
    const nonce = fromHex(pinHandshake.startPinHandshake.message.nonce)
    expect(createSid(fromHex(challenge.challengeHash), nonce)).toEqual(cpace.sid)
  })

  test("derives the generator", () => {
    const { serial } = challenge.message
    const generator = deriveGenerator({
      pin: pinHandshake.pin,
      level: "user",
      serial,
      sid: cpace.sid,
    })
    expect(generator).toEqual(cpace.generator)
  })

  test("computes both public points", () => {
    expect(multiplyPoint(cpace.ya, cpace.generator)).toEqual(cpace.Ya)
    expect(multiplyPoint(cpace.yb, cpace.generator)).toEqual(cpace.Yb)
  })

  test.each([
    { peer: "phone", scalar: cpace.ya, peerPoint: cpace.Yb },
    { peer: "lock", scalar: cpace.yb, peerPoint: cpace.Ya },
  ])("derives ISK on the $peer", ({ scalar, peerPoint }) => {
    const sharedPoint = multiplyPoint(scalar, peerPoint)
    const input = { sid: cpace.sid, sharedPoint, phonePoint: cpace.Ya, lockPoint: cpace.Yb }
    expect(deriveIsk(input)).toEqual(cpace.ISK)
  })

  test("computes both confirmation tags", () => {
    expect(computeTag(cpace.ISK, cpace.sid, cpace.Ya)).toEqual(cpace.Ta)
    expect(computeTag(cpace.ISK, cpace.sid, cpace.Yb)).toEqual(cpace.Tb)
  })

  test("derives the session keys", () => {
    expect(mapValues(deriveSessionKeys(cpace.ISK, cpace.sid), toHex)).toEqual(
      pinHandshake.sessionKeys,
    )
  })
})

describe("credential handshake", () => {
  test("hashes the body of the challenge frame", () => {
    const body = getFrameBody(fromHex(challenge.frame))
    expect(toHex(hashChallenge(body))).toBe(challenge.challengeHash)
  })

  test.each([
    { name: "credential", secret: credential.key, session: credentialSession },
    { name: "share", secret: share.claims.key, session: shareSession },
  ])("derives the session keys of a $name", ({ secret, session }) => {
    const body = getFrameBody(fromHex(session.startCredentialHandshake.frame))
    const salt = createCredentialSalt(fromHex(challenge.challengeHash), body)
    expect(mapValues(deriveSessionKeys(fromHex(secret), salt), toHex)).toEqual(session.sessionKeys)
  })
})

describe("ticket", () => {
  test("derives the ticket key", () => {
    expect(toHex(deriveTicketKey(fromHex(credential.key)))).toBe(share.ticketKey)
  })

  test("seals the claims", () => {
    const claims = { ...share.claims, key: fromHex(share.claims.key) }
    const ticket = sealTicket(fromHex(credential.key), fromHex(share.shareId), claims)
    expect(toHex(ticket)).toBe(share.ticket)
  })
})
