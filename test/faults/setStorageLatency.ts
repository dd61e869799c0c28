import type { MemoryStorage } from "dev/fakes/MemoryStorage"
import { StorageFaults } from "dev/fakes/StorageFaults"

/** Delays each later operation, so that it interleaves with radio events as it does on a phone. */
export function setStorageLatency({ faults }: MemoryStorage, latencyMs: number): void {
  faults.runOperation = async (operation, action) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs))
    return StorageFaults.prototype.runOperation.call(faults, operation, action)
  }
}
