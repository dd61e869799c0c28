import range from "lodash/range"

const MAX_TEXT_SIZE_PX = 64

/** Scales the inline `font-size` and `line-height` that every text preset sets. */
const scaleRules = range(1, MAX_TEXT_SIZE_PX + 1).flatMap((sizePx) =>
  ["font-size", "line-height"].map(
    (property) =>
      `main [style*="${property}: ${sizePx}px"] { ${property}: calc(${sizePx}px * var(--text-scale)) !important }`,
  ),
)

/**
 * Emulates the phone's 200% text size. react-native-web drops `maxFontSizeMultiplier`, so the
 * second rule repeats the app's limit for tab labels and large titles.
 */
export const LARGE_TEXT_STYLE = `
  main { --text-scale: 2 }
  main [role="tab"], main [style*="font-size: 30px"] { --text-scale: 1.4 }
  main input, main textarea { font-size: 32px !important }
  ${scaleRules.join("\n")}
`
