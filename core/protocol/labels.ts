import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js"

export const MAX_LABEL_BYTE_COUNT = 64

export function getUtf8ByteCount(text: string): number {
  return utf8fromStringLoose(text).length
}

/** Keeps the whole code points that fit in a label. A lone surrogate becomes U+FFFD. */
export function truncateLabel(text: string): string {
  let label = ""
  for (const codePoint of text) {
    if (getUtf8ByteCount(label + codePoint) > MAX_LABEL_BYTE_COUNT) {
      break
    }
    label += codePoint
  }
  return utf8toString(utf8fromStringLoose(label))
}
