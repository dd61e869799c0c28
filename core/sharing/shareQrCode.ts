/** A screen has no damage to correct, and the lowest level gives the largest modules. */
export const QR_ERROR_CORRECTION_LEVEL = "L"

/** The capacity of version 28 at level L: 129 modules a side, each 0.4 mm in a 5 cm code. */
const MAX_QR_BYTE_COUNT = 1_528

/** Whether a phone's camera can read the ASCII `shareUrl` as a QR code on another phone. */
export function canFitInQrCode(shareUrl: string): boolean {
  return shareUrl.length <= MAX_QR_BYTE_COUNT
}
