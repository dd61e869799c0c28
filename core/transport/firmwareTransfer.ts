import { getMaxBulkMessageByteCount, MAX_BODY_BYTE_COUNT } from "core/protocol/frames"
import { encodeMessage } from "core/protocol/messageCodec"

import type { LockClient } from "./LockClient"
import { isLockError } from "./LockError"
import type { LogEntry } from "./lockTypes"

const MAX_UINT32 = 0xffff_ffff

/** Resolves once the commit is written and not refused, even if its response never arrives. */
export async function transferFirmware(
  client: LockClient,
  image: Uint8Array,
  onProgress: (sentByteCount: number) => void,
): Promise<LogEntry | null> {
  await client.sendRequest("start_firmware_update", { imageByteCount: image.length })
  const chunkByteCount = getChunkByteCount(client.link.mtu)
  for (let offset = 0; offset < image.length; offset += chunkByteCount) {
    const data = image.subarray(offset, offset + chunkByteCount)
    await client.sendRequest("write_firmware", { offset, data })
    onProgress(offset + data.length)
  }
  try {
    return (await client.sendRequest("commit_firmware", {})).logEntry
  } catch (error) {
    if (isLockError(error, "timeout", "connection_lost")) {
      return null
    }
    throw error
  }
}

function getChunkByteCount(mtu: number): number {
  const data = new Uint8Array(MAX_BODY_BYTE_COUNT)
  const largestRequest = { id: MAX_UINT32, type: "write_firmware", offset: MAX_UINT32, data }
  const overheadByteCount = encodeMessage(largestRequest).length - data.length
  return getMaxBulkMessageByteCount(mtu) - overheadByteCount
}
