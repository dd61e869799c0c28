import { createSharePayloads } from "test/builders/sharePayloads"

import { canFitInQrCode } from "./shareQrCode"
import { encodeShareUrl } from "./shareUrl"

test("two locks with names of the maximum length fit in a QR code", () => {
  const names = { name: "n".repeat(40), sharer: "s".repeat(30), groupName: "g".repeat(30) }

  expect(canFitInQrCode(encodeShareUrl(createSharePayloads(2, names)))).toBe(true)
})

test("three locks do not fit in a QR code", () => {
  expect(canFitInQrCode(encodeShareUrl(createSharePayloads(3)))).toBe(false)
})
