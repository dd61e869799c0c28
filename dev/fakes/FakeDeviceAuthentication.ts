import type { AuthenticationResult, DeviceAuthentication } from "app/services/AppServices"

interface OpenPrompt {
  title: string
  resolve: (result: AuthenticationResult) => void
}

export class FakeDeviceAuthentication implements DeviceAuthentication {
  /** Whether the phone has a passcode or biometrics. */
  isEnrolled = false
  /** The result of each prompt. With null, a prompt stays open until `answerPrompt`. */
  scriptedResult: AuthenticationResult | null = "success"
  promptCount = 0
  private openPrompt: OpenPrompt | null = null

  get openPromptTitle(): string | null {
    return this.openPrompt?.title ?? null
  }

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.isEnrolled)
  }

  authenticate(promptTitle: string): Promise<AuthenticationResult> {
    if (!this.isEnrolled) {
      return Promise.resolve("unavailable")
    }
    this.promptCount += 1
    // A new system prompt cancels the one that is open.
    if (this.openPrompt) {
      this.answerPrompt("cancelled")
    }
    if (this.scriptedResult) {
      return Promise.resolve(this.scriptedResult)
    }
    return new Promise((resolve) => {
      this.openPrompt = { title: promptTitle, resolve }
    })
  }

  answerPrompt(result: AuthenticationResult): void {
    if (!this.openPrompt) {
      throw new Error(`answerPrompt("${result}") was called with no open prompt`)
    }
    this.openPrompt.resolve(result)
    this.openPrompt = null
  }
}
