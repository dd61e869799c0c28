import { createDecipheriv, createHmac } from "node:crypto"

import { encryptShare } from "./shareCipher"

const PLAINTEXT = "Zoë's van 🚐, longer than one AES block"

function computeHmac(key, message) {
  return createHmac("sha256", key).update(message).digest()
}

function encryptToBuffers() {
  const { secret, body } = encryptShare(PLAINTEXT)
  return { secret: Buffer.from(secret, "base64url"), body: Buffer.from(body, "base64url") }
}

test("Node's AES-256-CTR decrypts the ciphertext", () => {
  const { secret, body } = encryptToBuffers()
  const key = computeHmac(secret, "dlc/1 share encryption")
  const decipher = createDecipheriv("aes-256-ctr", key, body.subarray(0, 16))

  expect(decipher.update(body.subarray(16, -32)).toString()).toBe(PLAINTEXT)
})

test("the MAC is Node's HMAC-SHA256 of the IV and ciphertext", () => {
  const { secret, body } = encryptToBuffers()
  const key = computeHmac(secret, "dlc/1 share authentication")

  expect(body.subarray(-32)).toEqual(computeHmac(key, body.subarray(0, -32)))
})

test("each share has a new secret and IV", () => {
  const first = encryptToBuffers()
  const second = encryptToBuffers()

  expect(first.secret).not.toEqual(second.secret)
  expect(first.body.subarray(0, 16)).not.toEqual(second.body.subarray(0, 16))
})
