import { fromBase64 } from "@exodus/bytes/base64.js"
import { Platform } from "react-native"
import { MainBundlePath, readFile, readFileAssets } from "react-native-fs"

import manifest from "assets/firmware/manifest.json"
import type { FirmwareFiles } from "core/firmware/FirmwareFiles"

export const firmwareFiles: FirmwareFiles = {
  images: manifest,

  async readFile(fileName) {
    const path = `firmware/${fileName}`
    const base64 =
      Platform.OS === "android"
        ? await readFileAssets(path, "base64")
        : await readFile(`${MainBundlePath}/${path}`, "base64")
    return fromBase64(base64)
  },
}
