export interface FirmwareImage {
  model: string
  version: string
  /** The file's name in the bundled `firmware` directory. */
  fileName: string
  byteCount: number
  /** Lower-case hex digest of the file. */
  sha256: string
}

/** The firmware images that ship with the app. */
export interface FirmwareFiles {
  readonly images: readonly FirmwareImage[]
  readFile(fileName: string): Promise<Uint8Array>
}
