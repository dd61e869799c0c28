export const quickAction = {} as const
