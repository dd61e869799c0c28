export type StorageOperation = "read" | "write"

/** Scripted failures and latency of a fake storage. A removal counts as a write. */
export class StorageFaults {
  /** Delays each operation, so that it interleaves with radio events as it does on a phone. */
  latencyMs = 0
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
    this.latencyMs = 0
  }

  /** Rejects without running `action` if a failure is scripted. With no latency, runs it at once. */
  runOperation<Result>(operation: StorageOperation, action: () => Result): Promise<Result> {
    if (this.latencyMs === 0) return this.runOrFail(operation, action)
    const delay = new Promise<void>((resolve) => setTimeout(resolve, this.latencyMs))
    return delay.then(() => this.runOrFail(operation, action))
  }

  private runOrFail<Result>(operation: StorageOperation, action: () => Result): Promise<Result> {
    if (this.failureCounts[operation] > 0) {
      this.failureCounts[operation] -= 1
      return Promise.reject(new Error(`Simulated storage ${operation} failure`))
    }
    return Promise.resolve(action())
  }
}
