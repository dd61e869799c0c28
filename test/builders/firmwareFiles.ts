import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"

import { FakeFirmwareFiles } from "dev/fakes/FakeFirmwareFiles"
import { buildFirmwareImage } from "dev/firmware/buildFirmwareImage"

/** One DLC-200 image, of version 1.3.0. The default size takes three `write_firmware` requests. */
export function createFirmwareFiles(
  options: Partial<Parameters<typeof buildFirmwareImage>[0]> = {},
): FakeFirmwareFiles {
  const identity = { model: "DLC-200", version: "1.3.0" }
  const bytes = buildFirmwareImage({ ...identity, payloadByteCount: 6_000, ...options })
  const fileName = "update.bin"
  const image = {
    ...identity,
    fileName,
    byteCount: bytes.length,
    sha256: bytesToHex(sha256(bytes)),
  }
  return new FakeFirmwareFiles([image], { [fileName]: bytes })
}
