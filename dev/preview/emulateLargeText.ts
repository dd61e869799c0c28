import range from "lodash/range"
import { Dimensions } from "react-native"

import { maxFontScales, type TextPreset, typography } from "app/theme/typography"

const MAX_TEXT_SIZE_PX = 64

function selectPreset(preset: TextPreset): string {
  return `[style*="font-size: ${typography[preset].fontSize}px"]`
}

const HEADER_TITLE = `h1:is(${selectPreset("largeTitle")}, ${selectPreset("headline")})`
const BAR_SELECTORS = ['[role="tab"]', HEADER_TITLE, `${HEADER_TITLE} + ${selectPreset("caption")}`]

/** Scales the inline `font-size` and `line-height` that every text preset sets. */
const scaleRules = range(1, MAX_TEXT_SIZE_PX + 1).flatMap((sizePx) =>
  ["font-size", "line-height"].map(
    (property) =>
      `main [style*="${property}: ${sizePx}px"] { ${property}: calc(${sizePx}px * var(--text-scale)) !important }`,
  ),
)

/** react-native-web drops `maxFontSizeMultiplier`, so these rules apply `maxFontScales`. */
const LARGE_TEXT_STYLE = `
  main { --text-scale: ${maxFontScales.body} }
  main ${selectPreset("title")} { --text-scale: ${maxFontScales.title} }
  main :is(${BAR_SELECTORS.join(", ")}) { --text-scale: ${maxFontScales.bar} }
  main input, main textarea { font-size: ${typography.body.fontSize * maxFontScales.body}px !important }
  ${scaleRules.join("\n")}
`

/** react-native-web resets `fontScale` to 1 at every resize. */
function overrideFontScale(): void {
  Dimensions.get("window").fontScale = maxFontScales.body
}

/** Emulates the phone's 200% text size. Call it before the first render. */
export function emulateLargeText(): void {
  const style = document.createElement("style")
  style.textContent = LARGE_TEXT_STYLE
  document.head.append(style)
  overrideFontScale()
  Dimensions.addEventListener("change", overrideFontScale)
}
