import { computed, makeObservable, observableRef, runInAction } from "mobx"

import {
  ACTIVITY_RETENTION_RANGE,
  DEFAULT_SETTINGS,
  MAX_USER_LABEL_LENGTH,
  type Settings,
  settingsSchema,
} from "core/settings/settings"
import type { Database } from "core/storage/Database"
import { SETTINGS_KEY } from "core/storage/storageKeys"
import { parseName } from "core/validation/parseName"

/** The stored retention is unknown, so nothing may be trimmed that it could have kept. */
const SETTINGS_IF_UNREADABLE: Settings = {
  ...DEFAULT_SETTINGS,
  activityRetention: ACTIVITY_RETENTION_RANGE.max,
}

export class SettingsStore {
  values: Settings = DEFAULT_SETTINGS

  constructor(
    private readonly database: Database,
    private readonly deviceName: string,
  ) {
    makeObservable(this, { values: observableRef, userLabel: computed })
  }

  /** This phone's name in lock logs and shares. */
  get userLabel(): string {
    const defaultLabel = Array.from(this.deviceName).slice(0, MAX_USER_LABEL_LENGTH).join("")
    return this.values.userLabel ?? defaultLabel
  }

  async load(): Promise<void> {
    const stored = await this.database.read(SETTINGS_KEY, settingsSchema)
    const fallback = this.database.isUnreadable(SETTINGS_KEY)
      ? SETTINGS_IF_UNREADABLE
      : DEFAULT_SETTINGS
    runInAction(() => (this.values = stored ?? fallback))
  }

  /** Applies `changes` only after they are stored. */
  update(changes: Partial<Settings>): Promise<void> {
    return this.database.runExclusive(async () => {
      const values = settingsSchema.parse({ ...this.values, ...changes })
      await this.database.write({ [SETTINGS_KEY]: values })
      runInAction(() => (this.values = values))
    })
  }

  async setUserLabel(text: string): Promise<void> {
    await this.update({ userLabel: parseName(text, MAX_USER_LABEL_LENGTH) })
  }
}
