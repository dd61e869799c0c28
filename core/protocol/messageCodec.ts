import { decode, encode, rfc8949EncodeOptions } from "cborg"
import { z } from "zod"

import { ProtocolError } from "./ProtocolError"

/** A decoded CBOR map whose fields have not been validated. */
export type RawMessage = Record<string, unknown>

const ENCODE_OPTIONS = { ...rfc8949EncodeOptions, ignoreUndefinedProperties: true }

const DECODE_OPTIONS = {
  strict: true,
  allowIndefinite: false,
  allowUndefined: false,
  allowBigInt: false,
  rejectDuplicateMapKeys: true,
}

const rawMessageSchema = z.record(z.string(), z.unknown())

/** Encodes deterministically (RFC 8949 §4.2.1), omitting properties that are `undefined`. */
export function encodeMessage(message: object): Uint8Array {
  return encode(message, ENCODE_OPTIONS)
}

export function decodeMessage(bytes: Uint8Array): RawMessage {
  let value: unknown
  try {
    value = decode(bytes, DECODE_OPTIONS)
  } catch {
    // Includes the RangeError of excessive nesting. cborg's message can quote decrypted input.
    throw new ProtocolError(`Message of ${bytes.length} bytes is not valid CBOR`)
  }
  return parseMessage(rawMessageSchema, value)
}

/** Validates `value` and strips the keys that `schema` does not declare. */
export function parseMessage<Message>(schema: z.ZodType<Message>, value: unknown): Message {
  const result = schema.safeParse(value)
  if (!result.success) {
    throw new ProtocolError(`Invalid message: ${z.prettifyError(result.error)}`)
  }
  return result.data
}
