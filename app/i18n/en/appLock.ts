export const appLock = {
  unlockPrompt: "Open Lock Control",
  changePrompt: "Change app lock",
  title: "Lock Control",
  message: "Use your face, fingerprint or passcode to get to your locks.",
  open: "Open app",
  stalled: "If your phone doesn't ask, close Lock Control and open it again.",
  failure: {
    cancelled: {
      title: "The app is still locked",
      message: "Try again with your face, fingerprint or passcode.",
    },
    failed: {
      title: "Couldn't confirm it's you",
      message: "Try again, or use this phone's passcode.",
    },
    locked_out: {
      title: "Too many attempts",
      message: "Lock this phone and unlock it with its passcode, then try again.",
    },
  },
  notice: {
    title: "App lock is off",
    message:
      "This phone has no screen lock, so anyone holding it can open your locks. Set a passcode, then turn on App lock in Settings.",
  },
} as const
