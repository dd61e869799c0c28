/** Text that is stored with events. */
export const events = {
  delayOn: "Delayed locking {{seconds}} s",
  delayOff: "Delayed locking off",
  openingTime: "Opening time {{seconds}} s",
  userPin: "User PIN",
  adminPin: "Admin PIN",
  firmware: "{{from}} to {{to}}",
  accessRevoked: "Access revoked: {{label}}",
  shareRevoked: "Share revoked",
  sharedBy: "Shared by {{sharer}}",
} as const
