import { action, makeObservable, observable, observableRef, reaction } from "mobx"

import type { AppStores } from "app/models/AppStores"
import type { Unsubscribe } from "core/utils/Emitter"

import { ImportDraft, type ImportStores } from "./ImportDraft"

type ImportStep =
  | { type: "paste"; error: unknown }
  | { type: "link_refused"; error: unknown }
  | { type: "review"; draft: ImportDraft }

/** The import screen's steps. Each incoming link replaces the current step. */
export class ImportFlow {
  step: ImportStep = { type: "paste", error: null }
  text = ""

  constructor(private readonly stores: ImportStores & Pick<AppStores, "appLock">) {
    makeObservable<this, "readShare">(this, {
      step: observableRef,
      text: observable,
      setText: action,
      readShare: action,
    })
  }

  /** Takes the waiting link and each later one, once the app lock has passed. */
  start(): Unsubscribe {
    const { appLock, shareImport } = this.stores
    return reaction(
      () => (appLock.isLocked ? null : shareImport.incomingUrl),
      (url) => {
        if (url !== null) {
          shareImport.setIncomingUrl(null)
          this.readShare(url, "link_refused")
        }
      },
      { fireImmediately: true },
    )
  }

  /** Also returns to the paste step and clears its error. */
  setText(text: string): void {
    this.text = text
    this.step = { type: "paste", error: null }
  }

  submitText(): void {
    this.readShare(this.text, "paste")
  }

  /** An empty clipboard leaves the field as it is. */
  submitClipboardText(clipboardText: string): void {
    if (clipboardText.trim()) {
      this.setText(clipboardText)
    }
    this.readShare(clipboardText, "paste")
  }

  private readShare(text: string, failureStepType: "paste" | "link_refused"): void {
    try {
      const payloads = this.stores.shareImport.parseShare(text)
      this.step = { type: "review", draft: new ImportDraft(this.stores, payloads) }
    } catch (error) {
      this.step = { type: failureStepType, error }
    }
  }
}
