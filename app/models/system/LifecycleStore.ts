import { action, computed, makeObservable, observable } from "mobx"

import type { AppStateSource, AppStateStatus } from "app/services/AppServices"
import type { Clock } from "core/utils/Clock"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

const BACKGROUND_TIMEOUT_MS = 60_000

/** Whether the app is in the foreground, and whether it was away for long. */
export class LifecycleStore {
  status: AppStateStatus
  private backgroundStart: { wallTimeMs: number; monotonicTimeMs: number } | null = null
  private foregroundController = new AbortController()
  private readonly backgroundTimeouts = new Emitter<undefined>()

  constructor(
    private readonly appState: AppStateSource,
    private readonly clock: Clock,
  ) {
    this.status = appState.getStatus()
    makeObservable<this, "setStatus">(this, {
      status: observable,
      isForeground: computed,
      setStatus: action,
    })
  }

  get isForeground(): boolean {
    return this.status !== "background"
  }

  /** Aborts when the app enters the background, and stays aborted after its return. */
  get foregroundSignal(): AbortSignal {
    return this.foregroundController.signal
  }

  start(): Unsubscribe {
    this.setStatus(this.appState.getStatus())
    return this.appState.subscribe((status) => {
      this.setStatus(status)
    })
  }

  /** Calls `listener` on a return after 60 s or more in the background, before any reaction runs. */
  subscribeToBackgroundTimeout(listener: () => void): Unsubscribe {
    return this.backgroundTimeouts.subscribe(listener)
  }

  private setStatus(status: AppStateStatus): void {
    this.status = status
    if (status === "background") {
      this.foregroundController.abort()
      this.backgroundStart ??= {
        wallTimeMs: this.clock.getWallTimeMs(),
        monotonicTimeMs: this.clock.getMonotonicTimeMs(),
      }
      return
    }
    if (this.foregroundSignal.aborted) {
      this.foregroundController = new AbortController()
    }
    if (this.hasBackgroundTimedOut()) {
      this.backgroundTimeouts.emit(undefined)
    }
    this.backgroundStart = null
  }

  /** The monotonic clock pauses during sleep and the user can set the wall clock: check both. */
  private hasBackgroundTimedOut(): boolean {
    if (!this.backgroundStart) {
      return false
    }
    const wallElapsedMs = this.clock.getWallTimeMs() - this.backgroundStart.wallTimeMs
    const monotonicElapsedMs =
      this.clock.getMonotonicTimeMs() - this.backgroundStart.monotonicTimeMs
    return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= BACKGROUND_TIMEOUT_MS
  }
}
