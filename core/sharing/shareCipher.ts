import { randomBytes } from "@noble/hashes/utils.js"
import { decode, encode } from "base-64"
import { AESAlgo, CTR, HmacSHA256, Latin1, NoPadding, Utf8, WordArray } from "crypto-es"

const SECRET_BYTE_COUNT = 32
const IV_BYTE_COUNT = 16
const MAC_BYTE_COUNT = 32

/** Both parts are base64url without padding. `body` is IV ‖ ciphertext ‖ MAC. */
export interface EncryptedShare {
  secret: string
  body: string
}

/** One character per byte: the form that base-64 reads and writes. */
type BinaryString = string

/** Encrypts with AES-256-CTR under a new secret, then authenticates with HMAC-SHA256. */
export function encryptShare(plaintext: string): EncryptedShare {
  // crypto-es's own generator silently falls back to Math.random, whereas randomBytes throws.
  const secret = new WordArray(randomBytes(SECRET_BYTE_COUNT))
  const iv = new WordArray(randomBytes(IV_BYTE_COUNT))
  const ciphertext = applyKeystream(secret, iv, Utf8.parse(plaintext))
  const message = Latin1.stringify(iv) + Latin1.stringify(ciphertext)
  return {
    secret: encodeBase64Url(Latin1.stringify(secret)),
    body: encodeBase64Url(message + computeMac(secret, message)),
  }
}

/** Throws if a part is not base64url, the MAC does not match or the plaintext is not UTF-8. */
export function decryptShare(share: EncryptedShare): string {
  const secret = Latin1.parse(decodeBase64Url(share.secret))
  const body = decodeBase64Url(share.body)
  const message = body.slice(0, -MAC_BYTE_COUNT)
  // The secret travels with the MAC, so a constant-time comparison would hide nothing.
  if (body.slice(-MAC_BYTE_COUNT) !== computeMac(secret, message)) {
    throw new Error("MAC does not match the IV and ciphertext")
  }
  const iv = Latin1.parse(message.slice(0, IV_BYTE_COUNT))
  const ciphertext = Latin1.parse(message.slice(IV_BYTE_COUNT))
  return Utf8.stringify(applyKeystream(secret, iv, ciphertext))
}

/** In CTR mode, encryption and decryption are the same operation. */
function applyKeystream(secret: WordArray, iv: WordArray, data: WordArray): WordArray {
  const key = deriveKey(secret, "encryption")
  return AESAlgo.createEncryptor(key, { mode: CTR, padding: NoPadding, iv }).finalize(data)
}

function deriveKey(secret: WordArray, purpose: "encryption" | "authentication"): WordArray {
  return HmacSHA256(`dlc/1 share ${purpose}`, secret)
}

function computeMac(secret: WordArray, message: BinaryString): BinaryString {
  return Latin1.stringify(HmacSHA256(Latin1.parse(message), deriveKey(secret, "authentication")))
}

function encodeBase64Url(bytes: BinaryString): string {
  return encode(bytes).replaceAll("+", "-").replaceAll("/", "_").replaceAll("=", "")
}

function decodeBase64Url(text: string): BinaryString {
  return decode(text.replaceAll("-", "+").replaceAll("_", "/"))
}
