import { action, computed, makeObservable, observable, observableRef } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { FirmwareImage } from "core/firmware/FirmwareFiles"

/** In the order in which an update passes through them. */
export const RUNNING_PHASES = ["sending", "verifying", "restarting"] as const

/** `unconfirmed`: the image was committed, and the lock has not been reached since. */
export type FirmwarePhase =
  (typeof RUNNING_PHASES)[number] | "succeeded" | "incomplete" | "unconfirmed"

/** The progress and outcome of one attempt to install `image`. */
export class FirmwareUpdate {
  phase: FirmwarePhase = "sending"
  /** From 0 to 1. */
  progress = 0
  /** What interrupted the transfer, if the phase is `incomplete`. */
  error: unknown = null

  constructor(
    readonly lock: LockModel,
    readonly image: FirmwareImage,
  ) {
    makeObservable(this, {
      phase: observable,
      progress: observable,
      error: observableRef,
      isRunning: computed,
      setSentByteCount: action,
      setPhase: action,
    })
  }

  get isRunning(): boolean {
    return RUNNING_PHASES.some((phase) => phase === this.phase)
  }

  setSentByteCount(sentByteCount: number): void {
    this.progress = sentByteCount / this.image.byteCount
    this.phase = this.progress < 1 ? "sending" : "verifying"
  }

  setPhase(phase: FirmwarePhase, error: unknown = null): void {
    this.phase = phase
    this.error = error
  }
}
