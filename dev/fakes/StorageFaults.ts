export type StorageOperation = "read" | "write"

/** Scripted failures of a fake storage. A removal counts as a write. */
export class StorageFaults {
  private readonly failureCounts: Record<StorageOperation, number> = { read: 0, write: 0 }

  failNext(operation: StorageOperation): void {
    this.failureCounts[operation] += 1
  }

  failAll(operation: StorageOperation): void {
    this.failureCounts[operation] = Infinity
  }

  clear(): void {
    this.failureCounts.read = 0
    this.failureCounts.write = 0
  }

  /** Runs `action` synchronously, or rejects without running it if a failure is scripted. */
  runOperation<Result>(operation: StorageOperation, action: () => Result): Promise<Result> {
    if (this.failureCounts[operation] > 0) {
      this.failureCounts[operation] -= 1
      return Promise.reject(new Error(`Simulated storage ${operation} failure`))
    }
    return Promise.resolve(action())
  }
}
