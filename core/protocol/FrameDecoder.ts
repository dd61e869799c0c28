import { concatBytes } from "@noble/hashes/utils.js"

import { isValidBodyLength, LENGTH_BYTE_COUNT, MAX_BODY_BYTE_COUNT } from "./frames"
import { ProtocolError } from "./ProtocolError"

/** Reassembles frames from one direction's packets, whose boundaries carry no meaning. */
export class FrameDecoder {
  private buffer: Uint8Array = new Uint8Array(0)

  appendPacket(packet: Uint8Array): void {
    this.buffer = concatBytes(this.buffer, packet)
  }

  /** Returns the next frame's body, or null until that frame is complete. */
  readBody(): Uint8Array | null {
    if (this.buffer.length < LENGTH_BYTE_COUNT) {
      return null
    }
    const bodyByteCount = new DataView(this.buffer.buffer, this.buffer.byteOffset).getUint16(0)
    if (!isValidBodyLength(bodyByteCount)) {
      throw new ProtocolError(
        `Frame length is ${bodyByteCount}, expected 1 to ${MAX_BODY_BYTE_COUNT}`,
      )
    }
    const endOffset = LENGTH_BYTE_COUNT + bodyByteCount
    if (this.buffer.length < endOffset) {
      return null
    }
    const body = this.buffer.slice(LENGTH_BYTE_COUNT, endOffset)
    this.buffer = this.buffer.subarray(endOffset)
    return body
  }
}
