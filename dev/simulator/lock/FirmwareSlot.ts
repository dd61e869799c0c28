import { RequestError } from "./RequestError"

const SLOT_BYTE_COUNT = 1024 * 1024

/** The spare flash slot. One owner at a time writes an image to it, in order. */
export class FirmwareSlot {
  private transfer: { owner: object; image: Uint8Array; nextOffset: number } | null = null

  startTransfer(owner: object, imageByteCount: number): void {
    if (this.transfer && this.transfer.owner !== owner) throw new RequestError("busy")
    if (imageByteCount === 0 || imageByteCount > SLOT_BYTE_COUNT) {
      throw new RequestError("invalid_request")
    }
    this.transfer = { owner, image: new Uint8Array(imageByteCount), nextOffset: 0 }
  }

  writeChunk(owner: object, offset: number, data: Uint8Array): void {
    const { transfer } = this
    if (
      transfer?.owner !== owner ||
      offset !== transfer.nextOffset ||
      offset + data.length > transfer.image.length
    ) {
      throw new RequestError("invalid_request")
    }
    transfer.image.set(data, offset)
    transfer.nextOffset += data.length
  }

  /** Returns the complete image and frees the slot. */
  finishTransfer(owner: object): Uint8Array {
    const { transfer } = this
    if (transfer?.owner !== owner || transfer.nextOffset < transfer.image.length) {
      throw new RequestError("invalid_request")
    }
    this.transfer = null
    return transfer.image
  }

  abandonTransfer(owner: object): void {
    if (this.transfer?.owner === owner) this.transfer = null
  }
}
