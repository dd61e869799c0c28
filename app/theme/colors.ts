import { palette } from "./palette"

export const lightColors = {
  background: palette.neutral50,
  card: palette.white,
  border: palette.neutral100,
  fieldBorder: palette.neutral200,
  controlBorder: palette.neutral500,
  backdrop: palette.blackAlpha40,
  text: palette.neutral800,
  textSecondary: palette.neutral600,
  /** Text and icons on a `primary`, `error` or `text` fill. */
  onFill: palette.white,
  neutralTint: palette.neutral90,
  primary: palette.green700,
  primaryTint: palette.green100,
  unlocked: palette.amber700,
  unlockedRing: palette.amber600,
  unlockedTint: palette.amber100,
  error: palette.red700,
  errorTint: palette.red100,
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>

export const darkColors: Colors = {
  background: palette.neutral950,
  card: palette.neutral850,
  border: palette.neutral750,
  fieldBorder: palette.neutral700,
  controlBorder: palette.neutral500,
  backdrop: palette.blackAlpha65,
  text: palette.neutral75,
  textSecondary: palette.neutral400,
  onFill: palette.neutral950,
  neutralTint: palette.neutral750,
  primary: palette.green400,
  primaryTint: palette.green900,
  unlocked: palette.amber300,
  unlockedRing: palette.amber300,
  unlockedTint: palette.amber900,
  error: palette.red300,
  errorTint: palette.red900,
}

export type Tone = "neutral" | "primary" | "unlocked" | "error"

export const toneColors: Record<Tone, { foreground: ColorName; tint: ColorName }> = {
  neutral: { foreground: "textSecondary", tint: "neutralTint" },
  primary: { foreground: "primary", tint: "primaryTint" },
  unlocked: { foreground: "unlocked", tint: "unlockedTint" },
  error: { foreground: "error", tint: "errorTint" },
}
