import { action, computed, makeObservable, observable, observableRef } from "mobx"

import type { LockModel } from "app/models/locks/LockModel"
import type { FirmwareImage } from "core/firmware/FirmwareFiles"

/** `unconfirmed`: the image was committed, and the lock has not been reached since. */
export type FirmwarePhase =
  "sending" | "verifying" | "restarting" | "succeeded" | "incomplete" | "unconfirmed"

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
    return ["sending", "verifying", "restarting"].includes(this.phase)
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
