import fc from "fast-check"

import { buildFirmwareImage } from "dev/firmware/buildFirmwareImage"
import { FIRMWARE_PUBLIC_KEY } from "dev/fixtures/firmwareKey"

import { FirmwareImageError, verifyFirmwareImage } from "./verifyFirmwareImage"

const RUNNING_FIRMWARE = { model: "DLC-200", version: "1.2.0", publicKey: FIRMWARE_PUBLIC_KEY }
const IMAGE_OPTIONS = { model: "DLC-200", version: "1.10.0", payloadByteCount: 16 }
const VALID_IMAGE = buildFirmwareImage(IMAGE_OPTIONS)
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 }

/** The header, the payload and the protected TLV area. */
const HASHED_BYTE_COUNT = 32 + 16 + 15

/** An error other than `FirmwareImageError` fails the test. */
function getVersionOrErrorMessage(image: Uint8Array) {
  try {
    return verifyFirmwareImage(image, RUNNING_FIRMWARE)
  } catch (error) {
    if (!(error instanceof FirmwareImageError)) throw error
    return error.message
  }
}

function flipBits(offset: number, mask: number) {
  return VALID_IMAGE.map((byte, index) => (index === offset ? byte ^ mask : byte))
}

test("versions are compared numerically", () => {
  expect(getVersionOrErrorMessage(VALID_IMAGE)).toBe("1.10.0")
})

test.each([
  ["the running version", { version: "1.2.0" }, "version 1.2.0 is not newer than 1.2.0"],
  ["an older version", { version: "0.9.9" }, "version 0.9.9 is not newer than 1.2.0"],
  ["another model", { model: "DLC-100" }, "model is not DLC-200"],
  ["another key", { secretKey: new Uint8Array(32).fill(1) }, "signature does not match"],
])("an image with %s is refused", (_description, options, expectedMessage) => {
  expect(getVersionOrErrorMessage(buildFirmwareImage({ ...IMAGE_OPTIONS, ...options }))).toMatch(
    expectedMessage,
  )
})

test("a change to any hashed byte is refused", () => {
  const offsets = fc.nat(HASHED_BYTE_COUNT - 1)
  fc.assert(
    fc.property(offsets, fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      expect(getVersionOrErrorMessage(flipBits(offset, mask))).toMatch(/^Image /)
    }),
    PROPERTY_OPTIONS,
  )
})

test("a change to the unprotected area is refused or has no effect", () => {
  const offsets = fc.integer({ min: HASHED_BYTE_COUNT, max: VALID_IMAGE.length - 1 })
  fc.assert(
    fc.property(offsets, fc.integer({ min: 1, max: 255 }), (offset, mask) => {
      expect(getVersionOrErrorMessage(flipBits(offset, mask))).toMatch(/^Image |^1\.10\.0$/)
    }),
    PROPERTY_OPTIONS,
  )
})

test("a truncated image followed by arbitrary bytes is refused", () => {
  const prefixLengths = fc.nat(VALID_IMAGE.length - 8)
  fc.assert(
    fc.property(prefixLengths, fc.uint8Array({ maxLength: 300 }), (prefixLength, suffix) => {
      const image = Uint8Array.from([...VALID_IMAGE.subarray(0, prefixLength), ...suffix])
      expect(getVersionOrErrorMessage(image)).toMatch(/^Image /)
    }),
    PROPERTY_OPTIONS,
  )
})
