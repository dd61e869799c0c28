import attempt from "lodash/attempt"
import memoize from "lodash/memoize"
import { z } from "zod"

const FORMAT_VERSION = 1

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() })

/** Uncompiled, validating a lock's activity takes longer than parsing its JSON. */
const compileSchema = memoize(z.compile)

export function encodeStoredValue(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data })
}

/**
 * Returns null if `text` is not JSON, has another format version or does not match `schema`.
 * Pass a module constant as `schema`, because each instance is compiled once and retained.
 */
export function decodeStoredValue<Data>(text: string, schema: z.ZodType<Data>): Data | null {
  const envelope = envelopeSchema.safeParse(attempt((): unknown => JSON.parse(text)))
  if (!envelope.success) {
    return null
  }
  return compileSchema(schema).safeParse(envelope.data.data).data ?? null
}
