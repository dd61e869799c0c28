export const lockDetail = {} as const
