import { action, computed, makeObservable, observable, reaction, runInAction } from "mobx"

import { translate } from "app/i18n/translate"
import type { SettingsStore } from "app/models/settings/SettingsStore"
import type { LifecycleStore } from "app/models/system/LifecycleStore"
import type { AuthenticationResult, DeviceAuthentication } from "app/services/AppServices"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import type { Unsubscribe } from "core/utils/Emitter"

export type AuthenticationFailure = Exclude<AuthenticationResult, "success" | "unavailable">

/** Requires the phone's own authentication at launch and after 60 s in the background. */
export class AppLockStore {
  isLocked = true
  isPrompting = false
  /** Whether the phone has a passcode or biometrics. */
  isAvailable = true
  /** The app opened without the authentication that it would otherwise have required. */
  hasUnavailableNotice = false
  failure: AuthenticationFailure | null = null

  constructor(
    private readonly authentication: DeviceAuthentication,
    private readonly settings: SettingsStore,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable<this, "lockApp" | "applyResult">(this, {
      isLocked: observable,
      isPrompting: observable,
      isAvailable: observable,
      hasUnavailableNotice: observable,
      failure: observable,
      isEnabled: computed,
      dismissNotice: action,
      lockApp: action,
      applyResult: action,
    })
  }

  get isEnabled(): boolean {
    return this.isAvailable && this.isRequested
  }

  private get isRequested(): boolean {
    return this.settings.values.appLock ?? true
  }

  /** Decides whether the app starts locked. Call it after the settings have loaded. */
  async load(): Promise<void> {
    await this.refreshAvailability()
    runInAction(() => {
      this.isLocked = this.isEnabled
      this.hasUnavailableNotice = this.isRequested && !this.isAvailable
    })
  }

  /** Prompts once each time the app locks, as soon as it is active. After that the user retries. */
  start(): Unsubscribe {
    return combineUnsubscribes([
      this.lifecycle.subscribeToBackgroundTimeout(() => {
        this.lockApp()
      }),
      reaction(
        () => this.isLocked && !this.failure && this.lifecycle.status === "active",
        (needsPrompt) => {
          if (needsPrompt) {
            void this.unlock()
          }
        },
        { fireImmediately: true },
      ),
    ])
  }

  async refreshAvailability(): Promise<void> {
    const isAvailable = await this.authentication.isAvailable()
    runInAction(() => (this.isAvailable = isAvailable))
  }

  async unlock(): Promise<void> {
    if (!this.isPrompting) {
      this.applyResult(await this.prompt(translate("appLock.unlockPrompt")))
    }
  }

  /** Either change needs authentication, and is stored only if that returns `success`. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    if (this.isPrompting) {
      return "cancelled"
    }
    const result = await this.prompt(translate("appLock.changePrompt"))
    await this.refreshAvailability()
    if (result === "success") {
      await this.settings.update({ appLock: isEnabled })
    }
    return result
  }

  /** Stores the setting as off, so that the notice does not return at every launch. */
  async dismissNotice(): Promise<void> {
    this.hasUnavailableNotice = false
    await this.settings.update({ appLock: false })
  }

  private async prompt(title: string): Promise<AuthenticationResult> {
    runInAction(() => (this.isPrompting = true))
    const result = await this.authentication.authenticate(title)
    runInAction(() => (this.isPrompting = false))
    return result
  }

  private lockApp(): void {
    if (this.isEnabled) {
      this.isLocked = true
      this.failure = null
    }
  }

  private applyResult(result: AuthenticationResult): void {
    if (result === "success" || result === "unavailable") {
      this.isLocked = false
      this.isAvailable = result === "success"
      this.hasUnavailableNotice = result === "unavailable"
    } else {
      this.failure = result
    }
  }
}
