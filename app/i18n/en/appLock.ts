export const appLock = {
  unlockPrompt: "Open Lock Control",
  changePrompt: "Change app lock",
} as const
