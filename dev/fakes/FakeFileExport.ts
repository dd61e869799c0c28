import type { ExportFile, FileExport } from "app/services/AppServices"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import { StorageFaults } from "./StorageFaults"

export interface SharedFile {
  fileName: string
  mimeType: string
  text: string
  chunkCount: number
}

export class FakeFileExport implements FileExport {
  /** A write fault rejects `createFile` or `append`. */
  readonly faults = new StorageFaults()
  lastSharedFile: SharedFile | null = null
  private readonly sharedFiles = new Emitter<SharedFile>()

  createFile(fileName: string, mimeType: string): Promise<ExportFile> {
    const chunks: string[] = []
    return this.faults.runOperation("write", () => ({
      append: (text) =>
        this.faults.runOperation("write", () => {
          chunks.push(text)
        }),
      share: () => {
        const file = { fileName, mimeType, text: chunks.join(""), chunkCount: chunks.length }
        this.lastSharedFile = file
        this.sharedFiles.emit(file)
        return Promise.resolve()
      },
    }))
  }

  subscribeToSharedFile(listener: (file: SharedFile) => void): Unsubscribe {
    return this.sharedFiles.subscribe(listener)
  }
}
