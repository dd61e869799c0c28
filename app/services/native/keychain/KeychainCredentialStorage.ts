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

/**
 * iOS overwrites an item by deleting it first, so a failed write would lose the secret. Each lock
 * therefore has two items, and a write goes to the one that is not current. If both exist, the
 * primary item is current.
 */
export class KeychainCredentialStorage implements CredentialStorage {
  /** Each operation takes several keychain calls, which must not interleave with another's. */
  private readonly queue = new PQueue({ concurrency: 1 })

  /** An instance sees only the items of its own `namespace`. */
  constructor(private readonly namespace: string) {}

  getLockIds(): Promise<string[]> {
    return this.queue.add(async () => {
      // Without `skipUIAuth`, iOS prompts for the app lock's sentinel item.
      const services = await getAllGenericPasswordServices({ skipUIAuth: true })
      const pattern = new RegExp(`^${this.namespace}\\.(?:primary|secondary)\\.(.+)$`)
      return uniq(services.flatMap((service) => pattern.exec(service)?.[1] ?? []))
    })
  }

  getSecret(lockId: string): Promise<string | null> {
    const { primary, secondary } = this.getServices(lockId)
    return this.queue.add(async () => {
      const item =
        (await getGenericPassword({ service: primary })) ||
        (await getGenericPassword({ service: secondary }))
      return item ? item.password : null
    })
  }

  setSecret(lockId: string, secret: string): Promise<void> {
    const { primary, secondary } = this.getServices(lockId)
    return this.queue.add(async () => {
      const hasPrimary = await hasGenericPassword({ service: primary })
      await setGenericPassword(lockId, secret, {
        service: hasPrimary ? secondary : primary,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      await resetGenericPassword({ service: hasPrimary ? primary : secondary })
    })
  }

  removeSecret(lockId: string): Promise<void> {
    const { primary, secondary } = this.getServices(lockId)
    return this.queue.add(async () => {
      // In this order, an interruption cannot make a stale secondary item current.
      await resetGenericPassword({ service: secondary })
      await resetGenericPassword({ service: primary })
    })
  }

  private getServices(lockId: string): { primary: string; secondary: string } {
    return {
      primary: `${this.namespace}.primary.${lockId}`,
      secondary: `${this.namespace}.secondary.${lockId}`,
    }
  }
}
