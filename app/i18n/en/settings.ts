export const settings = {
  title: "Settings",
  appLock: {
    section: "Security",
    title: "App lock",
    subtitle: "Face, fingerprint or passcode",
    footnote: "Asks when the app opens, and when you come back after a minute or more.",
    unavailable: "Needs a screen lock",
    unavailableFootnote:
      "This phone has no screen lock. Set a passcode in the phone's settings, then come back to turn this on.",
  },
  batteryAndHistory: "Battery and history",
  threshold: {
    title: "Low battery",
    subtitle: "Warn at or below",
  },
  retention: {
    title: "Activity history",
    subtitle: "Newest {{limit}} events per lock",
    message: "Choose how many events to keep for each lock. The oldest go first.",
    option: "{{limit}} events",
    counting: "Counting older events…",
    confirmTitle: { one: "Delete 1 older event?", other: "Delete {{total}} older events?" },
    confirmMessage:
      "Each lock will keep its newest {{limit}} events. This can't be undone, so export the activity first if you need it.",
    confirm: "Delete events",
    trimming: "Deleting older events…",
    saved: "Keeping {{limit}} events per lock",
  },
  sharing: {
    section: "Sharing",
    label: "Your name",
    labelField: "Name",
    labelMessage: "People see this name on the locks you share and in each lock's activity.",
    pendingCount: { one: "1 waiting to be revoked", other: "{{count}} waiting to be revoked" },
  },
  about: {
    section: "About",
    version: "App version",
    versionValue: "{{appVersion}} ({{buildNumber}})",
    device: "Phone",
    system: "System",
  },
  licenses: {
    title: "Licences",
    heading: "Open-source work in Lock Control",
    noText: "This package names its licence and comes without a copy of the text.",
  },
} as const
