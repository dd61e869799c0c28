export const quickAction = {
  group: { lock: "Lock all", unlock: "Unlock all" },
  selection: { lock: "Lock selected", unlock: "Unlock selected" },
  confirm: {
    title: "Unlock {{count}} locks?",
    message: "Each lock in range will open, including any that you can't see from here.",
    button: "Unlock {{count}} locks",
  },
  progress: "{{finishedCount}} of {{lockCount}} done",
  summary: "{{succeededCount}} succeeded, {{failedCount}} failed",
  stoppedSummary:
    "{{succeededCount}} succeeded, {{failedCount}} failed, {{cancelledCount}} not sent",
  status: {
    waiting: "Waiting",
    searching: "Looking for it…",
    connecting: "Connecting…",
    cancelled: "Not sent",
    ok: { lock: "Locked", unlock: "Unlocked" },
  },
  stop: "Stop",
  stopping: "Stopping…",
  retry: "Retry failed",
  sendCancelled: { lock: "Lock the rest", unlock: "Unlock the rest" },
} as const
