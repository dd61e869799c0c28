import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js"

const LINE_BREAK_PATTERN = /\r\n|\r|\n/g

/** Builds an RFC 6068 draft without a recipient: a one-line subject and a body with CRLF. */
export function buildMailtoUrl(subject: string, body: string): string {
  const encodedSubject = encodeField(subject.replace(LINE_BREAK_PATTERN, " "))
  const encodedBody = encodeField(body.replace(LINE_BREAK_PATTERN, "\r\n"))
  return `mailto:?subject=${encodedSubject}&body=${encodedBody}`
}

function encodeField(text: string): string {
  // encodeURIComponent throws on the lone surrogate that a length limit can leave in a name.
  return encodeURIComponent(utf8toString(utf8fromStringLoose(text)))
}
