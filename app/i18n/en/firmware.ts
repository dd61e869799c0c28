export const firmware = {
  title: "Firmware update",
  available: {
    summary: "{{version}} available",
    title: "Update available",
    message: "Your settings and PINs are kept.",
  },
  current: {
    summary: "Up to date",
    title: "Up to date",
    message: "This lock has the newest firmware in this app. New versions come with app updates.",
  },
  unsupported: {
    summary: "Not supported",
    title: "Updates not supported",
    message: "A {{model}} lock can't be updated from a phone.",
  },
  currentVersion: "Current version",
  availableVersion: "Available version",
  checks: {
    section: "Before you start",
    footnote: "Stay next to the lock and keep this screen open until the update ends.",
    battery: "Battery {{minimum}}% or more",
    connection: "Connection",
    passed: "{{check}}, OK",
    failed: "{{check}}, not ready",
  },
  start: "Update to {{version}}",
  refusal: {
    battery_low: "Battery is {{percent}}%. The update needs at least {{minimum}}%.",
    not_connected: "The lock isn't connected. Move closer and try again.",
  },
  progress: {
    title: "Updating to {{version}}",
    message: "Stay close and keep this screen open.",
    label: "Update progress",
    sending: "Sending the update",
    verifying: "Verifying",
    restarting: "Restarting the lock",
  },
  leave: {
    title: "The update is still running",
    message: "This screen has to stay open until the lock has restarted.",
    stay: "Keep waiting",
  },
  succeeded: { title: "Firmware updated", message: "{{name}} now runs version {{version}}." },
  incomplete: {
    title: "Update incomplete – retry",
    message: "The lock still runs version {{version}}. {{cause}}",
    notInstalled: "The update was sent, but not installed.",
    retry: "Retry update",
  },
  unconfirmed: {
    title: "Waiting for the lock",
    message:
      "The update was sent, but the lock hasn't reconnected. Move closer, and the result will show here.",
  },
} as const
