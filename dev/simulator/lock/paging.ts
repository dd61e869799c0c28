import takeWhile from "lodash/takeWhile"

import { getMaxBulkMessageByteCount } from "core/protocol/frames"
import { encodeMessage } from "core/protocol/messageCodec"

/** The most CBOR that a paged response needs besides its items. */
const ENVELOPE_BYTE_COUNT = 48

/** Returns the leading `items` that fit in one response. */
export function takePage<Item extends object>(
  items: Item[],
  mtu: number,
): { page: Item[]; hasMore: boolean } {
  let freeByteCount = getMaxBulkMessageByteCount(mtu) - ENVELOPE_BYTE_COUNT
  const page = takeWhile(items, (item) => {
    freeByteCount -= encodeMessage(item).length
    return freeByteCount >= 0
  })
  return { page, hasMore: page.length < items.length }
}
