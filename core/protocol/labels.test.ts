import fc from "fast-check"

import { labelSchema } from "./fields"
import { truncateLabel } from "./labels"

describe("truncateLabel", () => {
  test("keeps a label of exactly 64 bytes", () => {
    expect(truncateLabel("é".repeat(32))).toBe("é".repeat(32))
  })

  test("drops a code point that would cross the limit", () => {
    expect(truncateLabel(`${"a".repeat(61)}🔑`)).toBe("a".repeat(61))
  })

  test("replaces a lone surrogate", () => {
    expect(truncateLabel("a\ud83d")).toBe("a\ufffd")
  })

  test("returns a prefix that is a valid label for any text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", size: "medium" }), (text) => {
        const label = labelSchema.parse(truncateLabel(text))
        expect(text.startsWith(label)).toBe(true)
      }),
      { seed: 1 },
    )
  })
})
