export const shell = {
  tabs: { Locks: "Locks", Activity: "Activity", Groups: "Groups", Settings: "Settings" },
  failure: {
    launch: {
      title: "Couldn't open your locks",
      message: "This phone's storage didn't answer. Nothing has been changed or deleted.",
    },
    crash: {
      title: "Something went wrong",
      message: "Your locks and their history are safe. Try again to go back to your locks.",
    },
  },
  bluetooth: {
    off: {
      title: "Bluetooth is off",
      message: "Turn it on to use your locks. Until then, you see their last known state.",
    },
    permission_needed: {
      title: "Bluetooth permission needed",
      message: "Lock Control uses Bluetooth only to find and control your locks.",
    },
    permission_denied: {
      title: "Bluetooth permission denied",
      message: "Allow Bluetooth or Nearby devices in Settings to use your locks.",
    },
    unsupported: {
      title: "No Bluetooth on this phone",
      message: "Locks need a phone with Bluetooth Low Energy.",
    },
    openSettings: "Open settings",
    allow: "Allow Bluetooth",
    openFailed: "That didn't open. Go to your phone's Settings app.",
  },
  storage: {
    unreadableTitle: "Some saved data can't be read",
    unreadableMessage: "It has been kept as it is. Updating the app may bring it back.",
    review: "What can I do?",
    archiveTitle: "Set the unreadable data aside?",
    archiveMessage:
      "Until then, changes to it can't be saved. A copy stays on this phone, but the app stops using it, and a lock that is affected has to be added again.",
    archive: "Set aside",
    unsavedTitle: "Recent changes aren't saved yet",
    unsavedMessage: "Free some space on this phone, and keep the app open until they are.",
  },
  discard: {
    title: "Discard what you typed?",
    confirm: "Discard",
    cancel: "Keep editing",
  },
} as const
