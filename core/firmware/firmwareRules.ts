import { sha256 } from "@noble/hashes/sha2.js"
import { bytesToHex } from "@noble/hashes/utils.js"

import type { Lock } from "core/locks/lock"

import type { FirmwareFiles, FirmwareImage } from "./FirmwareFiles"

export const MIN_UPDATE_BATTERY = 30

export function hasUpdateBattery({ battery }: Pick<Lock, "battery">): boolean {
  return battery !== null && battery >= MIN_UPDATE_BATTERY
}

/** Compares `major.minor.revision` numerically. Positive if `first` is newer. */
function compareVersions(first: string, second: string): number {
  const secondParts = second.split(".").map(Number)
  const differences = first
    .split(".")
    .map((part, index) => Number(part) - (secondParts[index] ?? 0))
  return differences.find((difference) => difference !== 0) ?? 0
}

/** The newest of `images` that `lock` can install. */
export function findUpdate(
  images: readonly FirmwareImage[],
  { model, firmware, features }: Pick<Lock, "model" | "firmware" | "features">,
): FirmwareImage | undefined {
  if (firmware === null || !features?.firmwareUpdate) {
    return undefined
  }
  return images
    .filter((image) => image.model === model && compareVersions(image.version, firmware) > 0)
    .sort((first, second) => compareVersions(second.version, first.version))[0]
}

/** Android reads an asset with a single stream read, which can return less than the file. */
export async function readImage(files: FirmwareFiles, image: FirmwareImage): Promise<Uint8Array> {
  const bytes = await files.readFile(image.fileName)
  if (bytesToHex(sha256(bytes)) !== image.sha256) {
    throw new Error(`firmware file ${image.fileName} does not match its manifest hash`)
  }
  return bytes
}
