import { action, makeObservable, observable, observableRef } from "mobx"

import type { ScenarioName } from "dev/fixtures/scenarios/scenarios"
import type { SiteLock } from "dev/fixtures/SiteLock"

import type { PreviewPhone } from "./PreviewPhone"
import type { PreviewStorage } from "./PreviewStorage"

const NAMESPACE = "preview"
const SHARE_URL_PATTERN = /digitallockcontrol:\/\/\S+/

/** A running scenario: its locks, its two phones, and the message that one of them last shared. */
export class Preview {
  phone: PreviewPhone
  lastShare: string | null
  /** The React key of the app. */
  launchCount = 0

  constructor(
    readonly scenarioName: ScenarioName,
    private readonly storage: PreviewStorage,
    readonly locks: SiteLock[],
    readonly phones: [PreviewPhone, PreviewPhone],
  ) {
    const { phoneId, lastShare } = storage.getEntries(NAMESPACE)
    this.phone = phones.find(({ id }) => id === phoneId) ?? phones[0]
    this.lastShare = lastShare ?? null
    makeObservable<this, "setLastShare">(this, {
      phone: observableRef,
      lastShare: observable,
      launchCount: observable,
      switchPhone: action,
      restartApp: action,
      setLastShare: action,
    })
    for (const phone of phones) {
      phone.sharedMessages.subscribe((message) => this.setLastShare(message))
    }
  }

  get lastShareUrl(): string | null {
    return this.lastShare?.match(SHARE_URL_PATTERN)?.[0] ?? null
  }

  switchPhone(phone: PreviewPhone): void {
    this.restartApp()
    this.phone = phone
    void this.storage.writeEntries(NAMESPACE, { phoneId: phone.id })
  }

  restartApp(): void {
    this.phone.dialogs.cancel()
    this.launchCount += 1
  }

  async reset(): Promise<void> {
    await this.storage.clear()
    location.reload()
  }

  private setLastShare(lastShare: string): void {
    this.lastShare = lastShare
    void this.storage.writeEntries(NAMESPACE, { lastShare })
  }
}
