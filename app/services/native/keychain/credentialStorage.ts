import uniq from "lodash/uniq"
import PQueue from "p-queue"
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain"

import type { CredentialStorage } from "core/storage/CredentialStorage"

// iOS overwrites an item by deleting it first, so a failed write would lose the secret. Each lock
// therefore has two items, and a write goes to the one that is not current. If both exist, the
// primary item is current.
const SERVICE_PATTERN = /^credential\.(?:primary|secondary)\.(.+)$/

function getServices(lockId: string): { primary: string; secondary: string } {
  return { primary: `credential.primary.${lockId}`, secondary: `credential.secondary.${lockId}` }
}

/** Each operation takes several keychain calls, which must not interleave with another's. */
const queue = new PQueue({ concurrency: 1 })

export const credentialStorage: CredentialStorage = {
  getLockIds: () =>
    queue.add(async () => {
      // Without `skipUIAuth`, iOS prompts for the app lock's sentinel item.
      const services = await getAllGenericPasswordServices({ skipUIAuth: true })
      return uniq(services.flatMap((service) => SERVICE_PATTERN.exec(service)?.[1] ?? []))
    }),

  getSecret: (lockId) =>
    queue.add(async () => {
      const { primary, secondary } = getServices(lockId)
      const item =
        (await getGenericPassword({ service: primary })) ||
        (await getGenericPassword({ service: secondary }))
      return item ? item.password : null
    }),

  setSecret: (lockId, secret) =>
    queue.add(async () => {
      const { primary, secondary } = getServices(lockId)
      const hasPrimary = await hasGenericPassword({ service: primary })
      await setGenericPassword(lockId, secret, {
        service: hasPrimary ? secondary : primary,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      await resetGenericPassword({ service: hasPrimary ? primary : secondary })
    }),

  removeSecret: (lockId) =>
    queue.add(async () => {
      const { primary, secondary } = getServices(lockId)
      // In this order, an interruption cannot make a stale secondary item current.
      await resetGenericPassword({ service: secondary })
      await resetGenericPassword({ service: primary })
    }),
}
