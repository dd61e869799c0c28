import { makeObservable, observable, observableRef, runInAction } from "mobx"

import type { SettingsStore } from "./SettingsStore"

/** Edits the low-battery threshold. Each step builds on the last, even if that is not yet stored. */
export class ThresholdEditor {
  /** The error of the most recent write, or null. */
  error: unknown = null
  private readonly pendingValues = observable.array<number>()

  constructor(private readonly settings: SettingsStore) {
    makeObservable(this, { error: observableRef })
  }

  get value(): number {
    return this.pendingValues.at(-1) ?? this.settings.values.lowBatteryThreshold
  }

  /** Never rejects. After a failed write, `value` returns to the stored threshold. */
  async setValue(lowBatteryThreshold: number): Promise<void> {
    runInAction(() => this.pendingValues.push(lowBatteryThreshold))
    try {
      await this.settings.update({ lowBatteryThreshold })
      this.clearError()
    } catch (error) {
      runInAction(() => (this.error = error))
    } finally {
      // Writes finish in the order in which they were requested.
      runInAction(() => this.pendingValues.shift())
    }
  }

  clearError(): void {
    runInAction(() => (this.error = null))
  }
}
