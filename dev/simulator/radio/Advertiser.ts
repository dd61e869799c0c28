import { Emitter, type Unsubscribe } from "core/utils/Emitter"

import type { LockChannel } from "./LockChannel"

/** Each interval is split into phases, so that the locks do not all advertise at once. */
const PHASE_COUNT = 5

/** Sends every lock's advertisements from one timer, which runs only while a phone scans. */
export class Advertiser {
  private readonly channels: LockChannel[] = []
  private readonly advertisements = new Emitter<LockChannel>()
  private phaseIndex = 0
  private timer: ReturnType<typeof setInterval> | undefined

  constructor(private readonly advertisingIntervalMs: number) {}

  addChannel(channel: LockChannel): void {
    this.channels.push(channel)
  }

  subscribe(listener: (channel: LockChannel) => void): Unsubscribe {
    const unsubscribe = this.advertisements.subscribe(listener)
    this.timer ??= setInterval(() => this.runPhase(), this.advertisingIntervalMs / PHASE_COUNT)
    return () => {
      unsubscribe()
      if (this.advertisements.listenerCount === 0) {
        clearInterval(this.timer)
        this.timer = undefined
      }
    }
  }

  private runPhase(): void {
    for (let index = this.phaseIndex; index < this.channels.length; index += PHASE_COUNT) {
      const channel = this.channels[index]
      if (channel?.isAdvertising) {
        this.advertisements.emit(channel)
      }
    }
    this.phaseIndex = (this.phaseIndex + 1) % PHASE_COUNT
  }
}
