import type { Clipboard } from "app/services/AppServices"

export class FakeClipboard implements Clipboard {
  text = ""

  getText(): Promise<string> {
    return Promise.resolve(this.text)
  }
}
