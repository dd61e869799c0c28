import type { IncomingUrls } from "app/services/AppServices"
import { Emitter, type Unsubscribe } from "core/utils/Emitter"

export class FakeIncomingUrls implements IncomingUrls {
  private launchUrl: string | null = null
  private readonly urls = new Emitter<string>()

  /** Without a subscriber, `url` is the launch URL: only the next subscriber receives it. */
  openUrl(url: string): void {
    if (this.urls.listenerCount === 0) {
      this.launchUrl = url
    } else {
      this.urls.emit(url)
    }
  }

  subscribe(listener: (url: string) => void): Unsubscribe {
    const unsubscribe = this.urls.subscribe(listener)
    const { launchUrl } = this
    this.launchUrl = null
    if (launchUrl !== null) {
      listener(launchUrl)
    }
    return unsubscribe
  }
}
