import { fromHex } from "@exodus/bytes/hex.js"
import { z } from "zod"

import { LockError } from "./LockError"

const hexIdSchema = z.string().regex(/^([0-9a-f]{2})+$/, "Expected an id in hexadecimal")

/** Refuses a caller's value that the protocol cannot carry, before anything is written. */
export function validateArgument<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value)
  if (!result.success) {
    throw new LockError("invalid_request", `Invalid argument: ${z.prettifyError(result.error)}`)
  }
  return result.data
}

export function decodeId(id: string): Uint8Array {
  return fromHex(validateArgument(hexIdSchema, id))
}
