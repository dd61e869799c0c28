import { writeFileSync } from "node:fs"

import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"

import type { FirmwareImage } from "core/firmware/FirmwareFiles"

import { buildFirmwareImage } from "./buildFirmwareImage"

const OUTPUT_DIRECTORY = "assets/firmware"

const model = "DLC-200"
const version = "1.3.0"
const fileName = `${model.toLowerCase()}-${version}.bin`
const image = buildFirmwareImage({ model, version, payloadByteCount: 48 * 1024 })
const manifest: FirmwareImage[] = [
  { model, version, fileName, byteCount: image.length, sha256: bytesToHex(sha256(image)) },
]

writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, image)
writeFileSync(`${OUTPUT_DIRECTORY}/manifest.json`, `${JSON.stringify(manifest, null, 2)}\n`)
