const LOCK_KEY_PREFIX = "lock:"
const SHARE_KEY_PREFIX = "share:"

export const GROUPS_KEY = "groups"
export const SETTINGS_KEY = "settings"

export function getLockKey(lockId: string): string {
  return `${LOCK_KEY_PREFIX}${lockId}`
}

export function isLockKey(key: string): boolean {
  return key.startsWith(LOCK_KEY_PREFIX)
}

export function getActivityKey(lockId: string): string {
  return `activity:${lockId}`
}

export function getShareKey(issuedShareId: string): string {
  return `${SHARE_KEY_PREFIX}${issuedShareId}`
}

export function isShareKey(key: string): boolean {
  return key.startsWith(SHARE_KEY_PREFIX)
}

/** Where an unreadable value is kept after the user has set it aside. */
export function getArchiveKey(key: string, archivedAt: number): string {
  return `archive:${archivedAt}:${key}`
}
