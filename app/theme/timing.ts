export const timing = { quickMs: 150, standardMs: 250, toastMs: 3000 } as const
