export const addLock = {} as const
