import { type ColorName, darkColors, lightColors, toneColors } from "./colors"

const TEXT_COLORS: ColorName[] = ["text", "textSecondary", "primary", "unlocked", "error"]
const SURFACE_COLORS: ColorName[] = ["background", "card", "neutralTint"]
const FILL_COLORS: ColorName[] = ["primary", "error", "text"]

const COLOR_PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACE_COLORS.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ...FILL_COLORS.map((fill): [ColorName, ColorName] => ["onFill", fill]),
  ...Object.values(toneColors).flatMap(({ foreground, tint }): [ColorName, ColorName][] => [
    [foreground, tint],
    ["text", tint],
    ["textSecondary", tint],
  ]),
]

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    )
  }, 0)
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s colors", (_name, colors) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast ratio of at least 4.5", (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5)
  })
})
