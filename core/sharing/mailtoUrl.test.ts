import { buildMailtoUrl } from "./mailtoUrl"

function parseFields(mailtoUrl) {
  return Object.fromEntries(new URL(mailtoUrl).searchParams)
}

test("accents, emoji, quotes and URL delimiters survive", () => {
  const text = '=Zoë\'s "Van" 🚐 100% + #1?&bcc=a@example.com'

  expect(parseFields(buildMailtoUrl(text, text))).toEqual({ subject: text, body: text })
})

test("line breaks become spaces in the subject and CRLF in the body", () => {
  expect(buildMailtoUrl("a\r\nb", "c\nd\r\ne")).toBe("mailto:?subject=a%20b&body=c%0D%0Ad%0D%0Ae")
})

test("a lone surrogate becomes the replacement character", () => {
  expect(parseFields(buildMailtoUrl("Van \uD83D", "")).subject).toBe("Van \uFFFD")
})
