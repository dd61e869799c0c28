import type { FirmwareFiles, FirmwareImage } from "core/firmware/FirmwareFiles"

export class FakeFirmwareFiles implements FirmwareFiles {
  constructor(
    readonly images: readonly FirmwareImage[] = [],
    private readonly bytesByFileName: Record<string, Uint8Array> = {},
  ) {}

  readFile(fileName: string): Promise<Uint8Array> {
    const bytes = this.bytesByFileName[fileName]
    return bytes
      ? Promise.resolve(bytes.slice())
      : Promise.reject(new Error(`Firmware file "${fileName}" does not exist`))
  }
}
