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
  /**
   * Blocks a second prompt. Backgrounding resets it, because it can leave a prompt pending forever.
   * That prompt's result still counts: Android's passcode screen also backgrounds the app.
   */
  isPrompting = false
  /** Whether the phone has a passcode or biometrics. */
  isAvailable = true
  failure: AuthenticationFailure | null = null
  /** True from locking until the first prompt. Only the user starts later prompts. */
  private isPromptDue = false
  private isNoticeDismissed = false
  /** Only the result of the prompt with this id is used. */
  private currentPromptId = 0
  private readonly pendingPromptIds = observable.set<number>()

  constructor(
    private readonly authentication: DeviceAuthentication,
    private readonly settings: SettingsStore,
    private readonly lifecycle: LifecycleStore,
  ) {
    makeObservable<this, "isPromptDue" | "isNoticeDismissed" | "lockApp" | "applyResult">(this, {
      isLocked: observable,
      isPrompting: observable,
      isAvailable: observable,
      failure: observable,
      isPromptDue: observable,
      isNoticeDismissed: observable,
      isEnabled: computed,
      hasUnavailableNotice: computed,
      dismissNotice: action,
      unlock: action,
      lockApp: action,
      applyResult: action,
    })
  }

  get isEnabled(): boolean {
    return this.isAvailable && this.isRequested
  }

  /** The app opened without the authentication that it would otherwise have required. */
  get hasUnavailableNotice(): boolean {
    return this.isRequested && !this.isAvailable && !this.isNoticeDismissed
  }

  /** On Android, a prompt that never settles blocks all later prompts until the app restarts. */
  get isPromptStalled(): boolean {
    return this.pendingPromptIds.size > 1
  }

  private get isRequested(): boolean {
    return this.settings.values.appLock ?? true
  }

  /** Decides whether the app starts locked. Call it after the settings have loaded. */
  async load(): Promise<void> {
    await this.refreshAvailability()
    runInAction(() => {
      this.isLocked = this.isEnabled
      this.isPromptDue = this.isEnabled
    })
  }

  /** Prompts once each time the app locks, as soon as it is active. */
  start(): Unsubscribe {
    return combineUnsubscribes([
      this.lifecycle.subscribeToBackgroundTimeout(() => {
        // `isAvailable` may be stale here. A phone without authentication answers `unavailable`.
        if (this.isRequested) this.lockApp()
      }),
      reaction(
        () => this.isPromptDue && this.lifecycle.status === "active",
        (canPrompt) => {
          if (canPrompt) void this.unlock()
        },
        { fireImmediately: true },
      ),
      reaction(
        () => this.lifecycle.isForeground,
        (isForeground) => {
          if (isForeground) void this.refreshAvailability()
          else this.isPrompting = false
        },
      ),
    ])
  }

  async unlock(): Promise<void> {
    if (this.isPrompting) {
      return
    }
    this.isPromptDue = false
    this.failure = null
    const result = await this.showPrompt(translate("appLock.unlockPrompt"))
    if (result !== null) {
      this.applyResult(result)
    }
  }

  /** Either change needs authentication, and is stored only if that returns `success`. */
  async setEnabled(isEnabled: boolean): Promise<AuthenticationResult> {
    const result = this.isPrompting
      ? null
      : await this.showPrompt(translate("appLock.changePrompt"))
    if (result === "success") {
      await this.settings.update({ appLock: isEnabled })
    } else if (result === "unavailable") {
      await this.refreshAvailability()
    }
    return result ?? "cancelled"
  }

  /** Stores the setting as off, so that the notice does not return at every launch. */
  async dismissNotice(): Promise<void> {
    this.isNoticeDismissed = true
    await this.settings.update({ appLock: false })
  }

  private async refreshAvailability(): Promise<void> {
    const isAvailable = await this.authentication.isAvailable()
    runInAction(() => (this.isAvailable = isAvailable))
  }

  /** Returns null if a newer prompt or a background timeout superseded this prompt. */
  private async showPrompt(title: string): Promise<AuthenticationResult | null> {
    this.currentPromptId += 1
    const promptId = this.currentPromptId
    runInAction(() => {
      this.isPrompting = true
      this.pendingPromptIds.add(promptId)
    })
    const result = await this.authentication.authenticate(title)
    runInAction(() => this.pendingPromptIds.delete(promptId))
    if (promptId !== this.currentPromptId) {
      return null
    }
    runInAction(() => (this.isPrompting = false))
    return result
  }

  private lockApp(): void {
    this.currentPromptId += 1
    this.isPrompting = false
    this.isLocked = true
    this.isPromptDue = true
    this.failure = null
  }

  private applyResult(result: AuthenticationResult): void {
    if (result === "success" || result === "unavailable") {
      this.isLocked = false
      this.isAvailable = result === "success"
    } else {
      this.failure = result
    }
  }
}
