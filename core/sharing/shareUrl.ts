import { utf8fromStringLoose } from "@exodus/bytes/utf8.js"

import { decryptShare, type EncryptedShare, encryptShare } from "./shareCipher"
import { ShareError } from "./ShareError"
import {
  assertSupportedVersion,
  parseSharePayloads,
  SHARE_VERSION,
  type SharePayload,
} from "./sharePayload"

export const MAX_SHARE_TEXT_BYTE_COUNT = 64 * 1024

const URL_PREFIX = "digitallockcontrol://share/"
const ANY_CASE_PREFIX_PATTERN = new RegExp(URL_PREFIX, "gi")
const VERSION_PATTERN = new RegExp(`${URL_PREFIX}(\\d+)/`)
const URL_PATTERN = new RegExp(`${URL_PREFIX}${SHARE_VERSION}/([\\w-]{43})\\.([\\w-]+)/end`)
/** The start or the end of a share URL. */
const URL_FRAGMENT_PATTERN = /digitallockcontrol:\/|[\w-]{64}\/end/i
/**
 * What mail and chat apps insert into a long URL: whitespace, quote markers, soft hyphens, and
 * zero-width and text direction characters. A share URL contains none of them.
 */
const INSERTED_CHARACTERS_PATTERN = /[\s>|\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g

/** Returns `digitallockcontrol://share/1/<secret>.<body>/end`, or throws a `ShareError`. */
export function encodeShareUrl(payloads: readonly SharePayload[]): string {
  const { secret, body } = encryptShare(JSON.stringify(parseSharePayloads(payloads)))
  return `${URL_PREFIX}${SHARE_VERSION}/${secret}.${body}/end`
}

/**
 * Decodes the first whole share URL in `text`, which is an incoming URL or a pasted message.
 * Throws only `ShareError`s. Does not check expiry.
 */
export function decodeShareText(text: string): SharePayload[] {
  return parseSharePayloads(decryptJson(extractEncryptedShare(text)))
}

function extractEncryptedShare(text: string): EncryptedShare {
  if (utf8fromStringLoose(text).length > MAX_SHARE_TEXT_BYTE_COUNT) {
    throw new ShareError("too_large", `text exceeds ${MAX_SHARE_TEXT_BYTE_COUNT} bytes`)
  }
  const compactText = text
    .replace(INSERTED_CHARACTERS_PATTERN, "")
    .replace(ANY_CASE_PREFIX_PATTERN, URL_PREFIX)

  const [, version] = VERSION_PATTERN.exec(compactText) ?? []
  if (version) {
    assertSupportedVersion(Number(version))
  }
  const [, secret, body] = URL_PATTERN.exec(compactText) ?? []
  if (secret && body) {
    return { secret, body }
  }
  throw URL_FRAGMENT_PATTERN.test(compactText)
    ? new ShareError("incomplete", "text contains only part of a share URL")
    : new ShareError("not_found", "text contains no share URL")
}

function decryptJson(share: EncryptedShare): unknown {
  try {
    return JSON.parse(decryptShare(share))
  } catch {
    // The cause is dropped because a JSON syntax error quotes the plaintext.
    throw new ShareError("incomplete", "Share URL does not decrypt to authentic JSON")
  }
}
