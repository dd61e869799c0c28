import fc from "fast-check"

import { createSharePayloads } from "test/builders/sharePayloads"

import { encryptShare } from "./shareCipher"
import { ShareError } from "./ShareError"
import { decodeShareText, encodeShareUrl, MAX_SHARE_TEXT_BYTE_COUNT } from "./shareUrl"

const PAYLOADS = createSharePayloads(1)
const SHARE_URL = encodeShareUrl(PAYLOADS)
const URL_PREFIX = "digitallockcontrol://share/1/"
const INSTRUCTIONS = 'Digital Lock Control: copy this message and choose "Paste a share link".'
const MESSAGE = `Zoë shared a lock with you.\n\n${SHARE_URL}\n\n${INSTRUCTIONS}`

fc.configureGlobal({ seed: 4 })

function wrapLines(text, width, separator) {
  return text.match(new RegExp(`.{1,${width}}`, "g")).join(separator)
}

function encodePlaintext(plaintext) {
  const { secret, body } = encryptShare(plaintext)
  return `${URL_PREFIX}${secret}.${body}/end`
}

function expectErrorCode(text, code) {
  expect(() => decodeShareText(text)).toThrow(expect.objectContaining({ name: "ShareError", code }))
}

describe("encoding", () => {
  test("the URL has a version, a 32-byte secret, a body and an end marker", () => {
    expect(SHARE_URL).toMatch(/^digitallockcontrol:\/\/share\/1\/[\w-]{43}\.[\w-]+\/end$/)
  })

  test("any names and labels survive", () => {
    const text = fc.oneof(
      fc.string({ unit: "binary", minLength: 1 }),
      fc.constantFrom('="Zoë" & 100% 🚐\r\nVan', "Van \uD83D"),
    )
    fc.assert(
      fc.property(fc.record({ name: text, sharer: text, groupName: text }), (names) => {
        const payloads = createSharePayloads(2, names)
        expect(decodeShareText(encodeShareUrl(payloads))).toEqual(payloads)
      }),
    )
  })

  test("25 locks survive in a wrapped and quoted message", () => {
    const payloads = createSharePayloads(25, { name: "🚐".repeat(40), sharer: "🔑".repeat(30) })

    expect(decodeShareText(wrapLines(encodeShareUrl(payloads), 72, "\r\n> > "))).toEqual(payloads)
  })

  test("26 locks are refused", () => {
    expect(() => encodeShareUrl(createSharePayloads(26))).toThrow(
      expect.objectContaining({ code: "too_many_locks" }),
    )
  })
})

describe("pasted text", () => {
  test.each([
    ["the whole message", MESSAGE],
    ["surrounding spaces", `  ${SHARE_URL} \t`],
    ["LF wrapping", wrapLines(MESSAGE, 72, "\n")],
    ["CRLF wrapping", wrapLines(MESSAGE, 72, "\r\n")],
    ["a quoted reply", `Thanks!\n> ${wrapLines(MESSAGE, 70, "\n> ")}`],
    ["a nested reply that wraps after every character", wrapLines(SHARE_URL, 1, "\r\n> > ")],
    ["angle brackets", `<${SHARE_URL}>`],
    ["a full stop", `${SHARE_URL}.`],
    ["a capitalized scheme", SHARE_URL.replace("digital", "Digital")],
    ["an upper-case scheme", SHARE_URL.replace("digitallockcontrol", "DIGITALLOCKCONTROL")],
    ["a truncated preview before the URL", `${SHARE_URL.slice(0, 90)}…\n${SHARE_URL}`],
    ["an older share quoted below", `${MESSAGE}\n> ${encodeShareUrl(createSharePayloads(2))}`],
  ])("%s decodes like the clean URL", (_description, text) => {
    expect(decodeShareText(text)).toEqual(PAYLOADS)
  })

  test("line breaks, quote markers and invisible characters are ignored at any index", () => {
    const insertion = fc.tuple(
      fc.nat(MESSAGE.length),
      fc.constantFrom("\n", "\r\n>> ", "\n| ", ..."\u00A0\u00AD\u200B\u200E\u202F\u2060\uFEFF"),
    )
    fc.assert(
      fc.property(fc.array(insertion, { size: "medium" }), (insertions) => {
        const characters = [...MESSAGE]
        for (const [index, text] of insertions) {
          characters.splice(index, 0, text)
        }
        expect(decodeShareText(characters.join(""))).toEqual(PAYLOADS)
      }),
    )
  })
})

describe("refusals", () => {
  test.each(["", INSTRUCTIONS, "https://example.com/share/1/end"])("%j has no share", (text) => {
    expectErrorCode(text, "not_found")
  })

  test("a URL without its end is incomplete", () => {
    for (let length = "digitallockcontrol:/".length; length < SHARE_URL.length; length += 1) {
      expectErrorCode(`${SHARE_URL.slice(0, length)}\n${INSTRUCTIONS}`, "incomplete")
    }
  })

  test("a URL without its start is incomplete", () => {
    expectErrorCode(SHARE_URL.slice(100), "incomplete")
  })

  test("a URL that lacks any run of characters is incomplete", () => {
    const start = fc.integer({ min: URL_PREFIX.length, max: SHARE_URL.length - 1 })
    fc.assert(
      fc.property(start, fc.integer({ min: 1, max: 80 }), (index, count) => {
        expectErrorCode(SHARE_URL.slice(0, index) + SHARE_URL.slice(index + count), "incomplete")
      }),
    )
  })

  test("a URL with any altered character in its secret or body is incomplete", () => {
    for (let index = URL_PREFIX.length; index < SHARE_URL.lastIndexOf("/"); index += 1) {
      // The high bits must differ, because a final base64 character has unused low bits.
      const replacement = /[A-P]/.test(SHARE_URL[index]) ? "w" : "A"
      const text = SHARE_URL.slice(0, index) + replacement + SHARE_URL.slice(index + 1)
      expectErrorCode(text, "incomplete")
    }
  })

  test.each([
    ["invalid JSON", "[{"],
    ["no payloads", "[]"],
    ["the admin level", JSON.stringify(createSharePayloads(1, { level: "admin" }))],
    ["a repeated serial", JSON.stringify([...PAYLOADS, ...PAYLOADS])],
    ["an expiry beyond any date", JSON.stringify(createSharePayloads(1, { expiresAt: 9e15 }))],
  ])("an authentic URL with %s is incomplete", (_description, plaintext) => {
    expectErrorCode(encodePlaintext(plaintext), "incomplete")
  })

  test("a newer URL version is unsupported, whatever follows it", () => {
    expectErrorCode("digitallockcontrol://share/2/another-format", "unsupported_version")
  })

  test("a newer payload version is unsupported", () => {
    expectErrorCode(encodePlaintext('[{"v":2}]'), "unsupported_version")
  })

  test("a URL with 26 locks has too many", () => {
    expectErrorCode(encodePlaintext(JSON.stringify(createSharePayloads(26))), "too_many_locks")
  })

  test("the size limit is exactly 64 KB", () => {
    expect(decodeShareText(SHARE_URL.padEnd(MAX_SHARE_TEXT_BYTE_COUNT))).toEqual(PAYLOADS)
    expectErrorCode(SHARE_URL.padEnd(MAX_SHARE_TEXT_BYTE_COUNT + 1), "too_large")
  })

  test.each(["a", "1", "a.", "> ", URL_PREFIX])("60 KB of repeated %j is incomplete", (unit) => {
    expectErrorCode(`${URL_PREFIX}${"a".repeat(43)}.`.padEnd(60_000, unit), "incomplete")
  })

  test("arbitrary text and URL fragments throw only ShareError", () => {
    const fragment = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom(URL_PREFIX, `${URL_PREFIX}${"a".repeat(43)}.`, "AAAA", "A", "/end", "\uD83D"),
    )
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        expect(() => decodeShareText(fragments.join(""))).toThrow(ShareError)
      }),
      { numRuns: 1_000 },
    )
  })

  test("arbitrary authentic JSON throws only ShareError", () => {
    fc.assert(
      fc.property(fc.json(), (json) => {
        expect(() => decodeShareText(encodePlaintext(json))).toThrow(ShareError)
      }),
    )
  })
})
