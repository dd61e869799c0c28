import type { ShareSheet } from "app/services/AppServices"

export class FakeShareSheet implements ShareSheet {
  hasMailApp = true
  lastMessage: string | null = null
  lastMailtoUrl: string | null = null

  shareText(message: string): Promise<void> {
    this.lastMessage = message
    return Promise.resolve()
  }

  openMailDraft(mailtoUrl: string): Promise<boolean> {
    if (this.hasMailApp) {
      this.lastMailtoUrl = mailtoUrl
    }
    return Promise.resolve(this.hasMailApp)
  }
}
