import { makeObservable, observable, runInAction } from "mobx"

import type { CrashReporter } from "app/services/AppServices"
import { combineUnsubscribes } from "app/utils/combineUnsubscribes"
import type { Unsubscribe } from "core/utils/Emitter"

import type { AppStores } from "./AppStores"

export type LaunchStatus = "loading" | "ready" | "failed"

/** Loads the stores and starts their background work, in the order that the phone needs. */
export class Launcher {
  status: LaunchStatus = "loading"
  /** Null while stopped. */
  private subscriptions: Unsubscribe[] | null = null

  constructor(
    private readonly stores: AppStores,
    private readonly crashReporter: CrashReporter,
  ) {
    makeObservable(this, { status: observable })
  }

  /** Never rejects. Call it again to retry after `failed`. */
  async start(): Promise<void> {
    this.stop()
    const { lifecycle, bluetooth, shareImport, appLock } = this.stores
    const subscriptions = [lifecycle.start(), bluetooth.start(), shareImport.start()]
    this.subscriptions = subscriptions

    const isLoaded = await this.load()
    if (this.subscriptions !== subscriptions) {
      return
    }
    runInAction(() => (this.status = isLoaded ? "ready" : "failed"))
    if (!isLoaded) {
      return
    }
    // Connecting starts behind the app lock, so that the first tap finds an open connection.
    subscriptions.push(this.startConnections())
    await this.prepareKeychain()
    if (this.subscriptions === subscriptions) {
      subscriptions.push(appLock.start())
    }
  }

  stop(): void {
    combineUnsubscribes(this.subscriptions ?? [])()
    this.subscriptions = null
  }

  private async load(): Promise<boolean> {
    const { settings, locks, groups, issuedShares, appLock } = this.stores
    try {
      await Promise.all([settings.load(), locks.load(), groups.load(), issuedShares.load()])
      await appLock.load()
      return true
    } catch (error) {
      this.crashReporter.capture(error)
      return false
    }
  }

  private startConnections(): Unsubscribe {
    const { sessions, sync, scan, pool, quickActions, adminSessions, storage } = this.stores
    const stores = [sessions, sync, scan, pool, quickActions, adminSessions, storage]
    return combineUnsubscribes(stores.map((store) => store.start()))
  }

  /** Runs before the app lock's prompt, which blocks the keychain on Android. */
  private async prepareKeychain(): Promise<void> {
    try {
      await this.stores.credentials.preloadRecent()
      await this.stores.credentials.removeOrphans()
    } catch (error) {
      this.crashReporter.capture(error)
    }
  }
}
