import type { CredentialStorage } from "core/storage/CredentialStorage"

import { MemoryStorage } from "./MemoryStorage"

export class FakeCredentialStorage extends MemoryStorage implements CredentialStorage {
  getLockIds(): Promise<string[]> {
    return this.readKeys()
  }

  async getSecret(lockId: string): Promise<string | null> {
    const entries = await this.readEntries([lockId])
    return entries[lockId] ?? null
  }

  setSecret(lockId: string, secret: string): Promise<void> {
    return this.writeEntries({ [lockId]: secret })
  }

  removeSecret(lockId: string): Promise<void> {
    return this.removeEntries([lockId])
  }
}
