export const addLock = {
  title: "Add lock",
  advertisedName: "DLC-{{serial}}",
  pasteShare: "Paste a share link",
  bluetooth: {
    permission_needed: {
      title: "Allow Bluetooth",
      message:
        "It's used only to find and control your locks. Your phone asks for permission next.",
    },
    permission_denied: {
      title: "Bluetooth permission denied",
      message: "Allow Bluetooth or Nearby devices in Settings, then come back to add your lock.",
    },
    off: {
      title: "Bluetooth is off",
      message: "Turn it on, and the search for your lock starts by itself.",
    },
    unsupported: {
      title: "No Bluetooth on this phone",
      message: "Locks need a phone with Bluetooth Low Energy.",
    },
    continue: "Continue",
  },
  scan: {
    title: "Looking for locks",
    message: "Pick the number printed on your lock.",
    noneTitle: "No new locks found",
    noneMessage: "Still looking. These usually help:",
    advice: {
      distance: "Stand next to the lock",
      distanceHint: "Metal doors and panels block the signal.",
      battery: "Check its battery",
      batteryHint: "A lock with a flat battery can't be found.",
      model: "Check its label",
      modelHint: "Supported locks start with DLC.",
    },
    search: "Search by number",
    noMatch: "No nearby lock has that number.",
    nearby: "Nearby",
    added: "Already added",
    addedAs: "Added as {{name}}",
    signal: { strong: "Strong signal", good: "Good signal", weak: "Weak signal" },
  },
  pin: {
    label: "PIN",
    hint: "The user or admin PIN, 4 to 8 digits.",
    rejected: "PIN rejected. Check it and try again.",
    throttled: "Too many wrong PINs. This one wasn't checked.",
    rejectedAs: {
      user: "PIN rejected as the user PIN. It wasn't checked as the admin PIN.",
      admin: "PIN rejected as the admin PIN. It wasn't checked as the user PIN.",
    },
    wait: {
      both: {
        title: "Try again in {{countdown}}",
        message: "The lock pauses after three wrong PINs.",
      },
      user: {
        title: "User PIN paused for {{countdown}}",
        message: "Too many wrong PINs were tried. You can still enter the admin PIN.",
      },
      admin: {
        title: "Admin PIN paused for {{countdown}}",
        message: "Too many wrong PINs were tried. You can still enter the user PIN.",
      },
    },
    checking: "Checking PIN…",
  },
  pair: {
    title: "Set up lock",
    name: "Name",
    namePlaceholder: "For example, Side door",
    submit: "Add lock",
    done: "{{name}} added",
  },
  restore: {
    title: "Enter PIN",
    message: "The lock keeps its name, group and activity.",
    submit: "Use this PIN",
    done: "You can use {{name}}",
  },
} as const
