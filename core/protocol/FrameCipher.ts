import { chacha20poly1305 } from "@noble/ciphers/chacha.js"
import { numberToBytesBE } from "@noble/curves/utils.js"

import { ProtocolError } from "./ProtocolError"

const NONCE_BYTE_COUNT = 12

/** Encrypts or decrypts the frames of one direction, in order. The nonce is the frame's index. */
export class FrameCipher {
  private frameCount = 0

  constructor(private readonly key: Uint8Array) {}

  encrypt(plaintext: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce()).encrypt(plaintext)
  }

  decrypt(ciphertext: Uint8Array): Uint8Array {
    try {
      return chacha20poly1305(this.key, this.takeNonce()).decrypt(ciphertext)
    } catch {
      throw new ProtocolError(`Encrypted frame ${this.frameCount} has an invalid tag`)
    }
  }

  private takeNonce(): Uint8Array {
    return numberToBytesBE(this.frameCount++, NONCE_BYTE_COUNT)
  }
}
