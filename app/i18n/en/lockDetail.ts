export const lockDetail = {
  announcement: "{{name}}: {{state}}",
  caption: {
    connecting: "Connecting to the lock…",
    waiting: "Waiting for the lock…",
    neverSeen: "Move close to the lock to connect",
    cached: "Last seen {{age}}",
    cachedState: "{{state}} when last seen {{age}}",
    relockIn: "Locks again in {{countdown}}",
    current: "Confirmed by the lock",
    since: "Since {{time}}",
    sinceAutoLock: "Since {{time}} · locked automatically",
    sinceActor: "Since {{time}} · {{actor}}",
  },
  unlockAgain: "Unlock again",
  lowBatteryAdvice: "Replace it soon, so that the lock keeps opening.",
  access: {
    missing_credential:
      "This phone no longer has the key to this lock. Its name, group and activity are kept.",
    revoked:
      "The lock no longer accepts this phone. Its PIN may have changed, or your access was revoked.",
    share_expired: "Ask for a new share, or enter the lock's PIN if you have it.",
    enterPin: "Enter PIN",
    pasteShare: "Paste a share link",
  },
  share: {
    title: "Shared with you",
    endsAt: "Your access ends {{time}}",
    endedAt: "Your access ended {{time}}",
    noEnd: "Your access has no end date",
  },
  summary: {
    connection: "Connection",
    battery: "Battery",
    lastSeen: "Last seen",
    label: "{{title}}: {{value}}",
  },
  unknown: "Unknown",
  links: {
    activity: "Activity",
    share: "Share",
    admin: "Admin",
    pinNeeded: "Needs the admin PIN",
    update: "Firmware {{version}} available",
  },
  device: {
    title: "Device",
    model: "Model",
    serial: "Serial number",
    firmware: "Firmware",
    delay: "Delayed locking",
    delayOff: "Off",
    delayAfter: "After {{duration}}",
    openingTime: "Opening time",
  },
  menu: {
    open: "More options",
    enterPinHint: "Replace the share with access of your own",
  },
  remove: {
    action: "Remove lock",
    title: "Remove {{name}}?",
    message:
      "This deletes the lock's key and activity from this phone. To use it again, you'll need its PIN or a share.",
    activeSharesTitle: { one: "1 share may still work", other: "{{count}} shares may still work" },
    activeSharesMessage:
      "Removing the lock doesn't end a share. Revoke it first, or you'll need the admin PIN to do so.",
    pendingTitle: {
      one: "1 revocation hasn't reached the lock",
      other: "{{count}} revocations haven't reached the lock",
    },
    pendingMessage: "Connect to the lock before you remove it, or that access keeps working.",
    done: "{{name}} removed",
  },
} as const
