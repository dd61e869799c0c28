import manifest from "assets/firmware/manifest.json"
import type { FirmwareFiles } from "core/firmware/FirmwareFiles"

export const firmwareFiles: FirmwareFiles = {
  images: manifest,

  async readFile(fileName) {
    const response = await fetch(new URL(`../../../assets/firmware/${fileName}`, import.meta.url))
    return new Uint8Array(await response.arrayBuffer())
  },
}
