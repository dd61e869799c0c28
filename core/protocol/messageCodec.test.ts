import { fromHex } from "@exodus/bytes/hex.js"
import { concatBytes } from "@noble/hashes/utils.js"
import fc from "fast-check"
import attempt from "lodash/attempt"
import isError from "lodash/isError"

import vectors from "dev/fixtures/protocol-vectors.json"

import { challengeSchema, startHandshakeSchema } from "./handshakeMessages"
import { decodeMessage, encodeMessage, parseMessage } from "./messageCodec"
import { ProtocolError } from "./ProtocolError"
import { requestSchema } from "./requests"
import { responseSchema, resultSchemas, statusEventSchema } from "./responses"

const SEEDED = { seed: 1, numRuns: 500 }
const CHALLENGE_BYTES = fromHex(vectors.challenge.frame).slice(3)

function getUnexpectedError(action: () => unknown) {
  const outcome = attempt(action)
  return isError(outcome) && !(outcome instanceof ProtocolError) ? outcome : null
}

describe("decodeMessage", () => {
  test.each([
    ["no bytes", ""],
    ["an array", "80"],
    ["a byte string", "4100"],
    ["an integer key", "a10101"],
    ["a duplicate key", "a2616101616102"],
    ["an indefinite length", "bf616101ff"],
    ["a non-minimal integer", "a161611801"],
    ["an unsafe integer", "a161611bffffffffffffffff"],
    ["a tag", "a16161c101"],
    ["trailing bytes", "a000"],
    ["an array length beyond the input", "a161619affffffff"],
    ["a string length beyond the input", "a161615affffffff"],
  ])("rejects %s", (_name, hex) => {
    expect(() => decodeMessage(fromHex(hex))).toThrow(ProtocolError)
  })

  test("reports nesting that overflows the stack as a ProtocolError", () => {
    const nestedArrays = new Uint8Array(200_000).fill(0x81)
    const bytes = concatBytes(fromHex("a16161"), nestedArrays, Uint8Array.of(0))
    expect(() => decodeMessage(bytes)).toThrow(ProtocolError)
  })

  test("throws only ProtocolError for random bytes", () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 4095, size: "medium" }), (bytes) => {
        expect(getUnexpectedError(() => decodeMessage(bytes))).toBeNull()
      }),
      SEEDED,
    )
  })

  test("throws only ProtocolError for a valid message with one byte replaced", () => {
    fc.assert(
      fc.property(fc.nat(CHALLENGE_BYTES.length - 1), fc.nat(255), (index, byte) => {
        const bytes = CHALLENGE_BYTES.slice()
        bytes[index] = byte
        const parseChallenge = () => parseMessage(challengeSchema, decodeMessage(bytes))
        expect(getUnexpectedError(parseChallenge)).toBeNull()
      }),
      SEEDED,
    )
  })
})

describe("parseMessage", () => {
  test("ignores unknown keys", () => {
    const challenge = decodeMessage(CHALLENGE_BYTES)
    expect(parseMessage(challengeSchema, { ...challenge, extension: 1 })).toEqual(challenge)
  })

  test("names the invalid field", () => {
    const challenge = { ...decodeMessage(CHALLENGE_BYTES), nonce: new Uint8Array(15) }
    expect(() => parseMessage(challengeSchema, challenge)).toThrow(/16 bytes[^]*nonce/)
  })

  test("rejects an empty page that announces more", () => {
    const page = { logEntries: [], hasMore: true, hasGap: false }
    expect(() => parseMessage(resultSchemas.read_log, page)).toThrow(ProtocolError)
  })

  test("throws only ProtocolError for any value against any schema", () => {
    const schemas = fc.constantFrom<Parameters<typeof parseMessage<unknown>>[0]>(
      startHandshakeSchema,
      requestSchema,
      responseSchema,
      statusEventSchema,
      ...Object.values(resultSchemas),
    )
    const keys = fc.constantFrom("id", "type", "status", "result", "error", "key", "logEntries")
    const values = fc.anything({ key: keys, withTypedArray: true })
    fc.assert(
      fc.property(schemas, values, (schema, value) => {
        expect(getUnexpectedError(() => parseMessage(schema, value))).toBeNull()
      }),
      SEEDED,
    )
  })
})

describe("encodeMessage", () => {
  test("omits undefined properties", () => {
    expect(encodeMessage({ id: 1, label: undefined })).toEqual(encodeMessage({ id: 1 }))
  })
})
