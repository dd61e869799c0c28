export const timing = { quickMs: 150, standardMs: 250, doubleTapMs: 500, toastMs: 3000 } as const
