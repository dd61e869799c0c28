import type { MemoryStorage } from "dev/fakes/MemoryStorage"

export function setStorageLatency({ faults }: MemoryStorage, latencyMs: number): void {
  faults.latencyMs = latencyMs
}
