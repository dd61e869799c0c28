import { action, makeObservable, observableRef, when } from "mobx"

import { translate } from "app/i18n/translate"
import type { ActivityStore } from "app/models/activity/ActivityStore"
import type { AdminStore } from "app/models/admin/AdminStore"
import type { ConnectionPool } from "app/models/connections/ConnectionPool"
import type { LockModel } from "app/models/locks/LockModel"
import type { AppServices } from "app/services/AppServices"
import type { FirmwareImage } from "core/firmware/FirmwareFiles"
import { findUpdate, hasUpdateBattery, readImage } from "core/firmware/firmwareRules"
import { LockError } from "core/transport/LockError"

import { FirmwareUpdate } from "./FirmwareUpdate"

const RESTART_TIMEOUT_MS = 60_000

export type FirmwareAvailability = "available" | "current" | "unsupported"
export type FirmwareRefusal = "battery_low" | "not_connected"

/** Installs bundled firmware, on one lock at a time. */
export class FirmwareStore {
  current: FirmwareUpdate | null = null

  constructor(
    private readonly services: Pick<
      AppServices,
      "lockTransport" | "firmwareFiles" | "keepAwake" | "crashReporter"
    >,
    private readonly admin: AdminStore,
    private readonly pool: ConnectionPool,
    private readonly activity: ActivityStore,
  ) {
    makeObservable(this, { current: observableRef, install: action, dismiss: action })
  }

  findUpdate(lock: LockModel): FirmwareImage | undefined {
    return findUpdate(this.services.firmwareFiles.images, lock.record)
  }

  getAvailability(lock: LockModel): FirmwareAvailability {
    if (!lock.record.features?.firmwareUpdate) {
      return "unsupported"
    }
    return this.findUpdate(lock) ? "available" : "current"
  }

  getRefusal(lock: LockModel): FirmwareRefusal | null {
    if (lock.connection !== "connected") {
      return "not_connected"
    }
    return hasUpdateBattery(lock.record) ? null : "battery_low"
  }

  /** Never rejects: the outcome is in `current`. Check `getRefusal` first. */
  async install(lock: LockModel, image: FirmwareImage): Promise<void> {
    if (this.current?.isRunning) {
      return
    }
    const update = new FirmwareUpdate(lock, image)
    this.current = update
    this.services.keepAwake.setEnabled(true)
    const stopWatching = this.pool.watch(lock)
    try {
      await this.transfer(update)
      await this.confirm(update)
    } catch (error) {
      if (!(error instanceof LockError)) {
        this.services.crashReporter.capture(error)
      }
      update.setPhase("incomplete", error)
    } finally {
      stopWatching()
      this.services.keepAwake.setEnabled(false)
    }
  }

  dismiss(): void {
    if (!this.current?.isRunning) {
      this.current = null
    }
  }

  private async transfer(update: FirmwareUpdate): Promise<void> {
    const { lock, image } = update
    const detail = translate("events.firmware", {
      from: lock.record.firmware ?? "",
      to: image.version,
    })
    const event = { action: "firmware", source: "app", detail } as const
    try {
      const bytes = await readImage(this.services.firmwareFiles, image)
      const logEntry = await this.admin.withAdminRights(lock, (bleId) =>
        this.services.lockTransport.sendFirmware(bleId, bytes, (sentByteCount) => {
          update.setSentByteCount(sentByteCount)
        }),
      )
      // An unanswered commit reaches the activity through the lock's log, if it ran.
      if (logEntry) {
        this.activity.recordAction(lock, { ...event, result: "ok", logEntry })
      }
    } catch (error) {
      const logEntry = error instanceof LockError ? (error.details.logEntry ?? null) : null
      this.activity.recordAction(lock, { ...event, result: "failed", logEntry })
      throw error
    }
  }

  /** The version in the lock's next session decides the outcome, even after the timeout. */
  private async confirm(update: FirmwareUpdate): Promise<void> {
    const { lock, image } = update
    update.setPhase("restarting")
    when(
      () => lock.link.state === "open",
      () => update.setPhase(lock.record.firmware === image.version ? "succeeded" : "incomplete"),
    )
    try {
      await when(() => !update.isRunning, { timeout: RESTART_TIMEOUT_MS })
    } catch {
      update.setPhase("unconfirmed")
    }
  }
}
