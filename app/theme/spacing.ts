export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const

export type SpacingName = keyof typeof spacing

export const radii = { sm: 10, md: 12, lg: 14, sheet: 24, full: 999 } as const

/** Minimum heights, which grow with the text size. */
export const sizes = { touchTarget: 48, control: 56, tallRow: 70 } as const
