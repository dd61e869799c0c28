import type { LogEntry } from "core/transport/lockTypes"

import type { LockClock } from "./LockClock"
import type { LockMemory } from "./LockMemory"

const MAX_ENTRY_COUNT = 1_000

export class EventLog {
  constructor(
    private readonly memory: LockMemory,
    private readonly clock: LockClock,
  ) {}

  get lastSequence(): number {
    return this.memory.logEntries.at(-1)?.sequence ?? 0
  }

  /** Logs an event that happens now, under a time that no other entry has. */
  recordEvent(
    action: LogEntry["action"],
    result: LogEntry["result"],
    label: string | null,
  ): LogEntry {
    let at = this.clock.getTimeMs()
    while (this.hasEntryAt(at)) at += 1
    this.clock.storeTime()
    return this.appendEntry({ at, action, result, label, isTimeApproximate: !this.clock.isSet })
  }

  appendEntry(fields: Omit<LogEntry, "sequence">): LogEntry {
    const entry = { ...fields, sequence: this.lastSequence + 1 }
    this.memory.logEntries.push(entry)
    if (this.memory.logEntries.length > MAX_ENTRY_COUNT) this.memory.logEntries.shift()
    return entry
  }

  readEntries(afterSequence: number): { logEntries: LogEntry[]; hasGap: boolean } {
    const logEntries = this.memory.logEntries.filter(({ sequence }) => sequence > afterSequence)
    const firstSequence = logEntries[0]?.sequence ?? 0
    return { logEntries, hasGap: firstSequence > afterSequence + 1 }
  }

  private hasEntryAt(at: number): boolean {
    return this.memory.logEntries.some((entry) => entry.at === at)
  }
}
