export const LOCK_SERVICE_UUID = "7d1c0001-5b8e-4f6a-9c32-a4e1d07b6f58"
export const REQUEST_CHARACTERISTIC_UUID = "7d1c0002-5b8e-4f6a-9c32-a4e1d07b6f58"
export const RESPONSE_CHARACTERISTIC_UUID = "7d1c0003-5b8e-4f6a-9c32-a4e1d07b6f58"

const LOCAL_NAME_PATTERN = /^DLC-([0-9A-F]{8})$/
const ATT_HEADER_BYTE_COUNT = 3
const MAX_ATTRIBUTE_BYTE_COUNT = 512

/** Returns null if `localName` is not the advertised name of a lock. */
export function parseSerial(localName: string | null): string | null {
  return localName?.match(LOCAL_NAME_PATTERN)?.[1] ?? null
}

export function getPacketByteCount(mtu: number): number {
  return Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_ATTRIBUTE_BYTE_COUNT)
}
