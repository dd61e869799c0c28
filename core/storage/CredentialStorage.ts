/** Encrypted storage for one secret per lock. */
export interface CredentialStorage {
  getLockIds(): Promise<string[]>
  /** Resolves null if `lockId` has no secret, and rejects if the storage cannot be read. */
  getSecret(lockId: string): Promise<string | null>
  setSecret(lockId: string, secret: string): Promise<void>
  removeSecret(lockId: string): Promise<void>
}
