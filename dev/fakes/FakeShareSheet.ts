import type { ShareSheet } from "app/services/AppServices"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

export class FakeShareSheet implements ShareSheet {
  hasMailApp = true
  lastMessage: string | null = null
  lastMailtoUrl: string | null = null
  private readonly sharedTexts = new Emitter<string>()

  shareText(message: string): Promise<void> {
    this.lastMessage = message
    this.sharedTexts.emit(message)
    return Promise.resolve()
  }

  openMailDraft(mailtoUrl: string): Promise<boolean> {
    if (this.hasMailApp) {
      this.lastMailtoUrl = mailtoUrl
      this.sharedTexts.emit(decodeURIComponent(/[?&]body=([^&]*)/.exec(mailtoUrl)?.[1] ?? ""))
    }
    return Promise.resolve(this.hasMailApp)
  }

  /** Reports the text that a recipient would get: each message, and each mail draft's body. */
  subscribeToSharedText(listener: (text: string) => void): Unsubscribe {
    return this.sharedTexts.subscribe(listener)
  }
}
