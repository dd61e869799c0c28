import { appendFile, CachesDirectoryPath, exists, mkdir, unlink, writeFile } from "react-native-fs"
import Share from "react-native-share"

import type { FileExport } from "app/services/AppServices"

// On Android, react-native-share's FileProvider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`

export const fileExport: FileExport = {
  async createFile(fileName, mimeType) {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY)
    }
    await mkdir(EXPORT_DIRECTORY)
    const path = `${EXPORT_DIRECTORY}/${fileName}`
    await writeFile(path, "")

    return {
      append: (text) => appendFile(path, text),
      async share() {
        const url = `file://${EXPORT_DIRECTORY}/${encodeURIComponent(fileName)}`
        await Share.open({ url, type: mimeType, failOnCancel: false })
      },
    }
  },
}
