import { Linking } from "react-native"

import type { IncomingUrls } from "app/services/AppServices"
import type { Unsubscribe } from "core/utils/Emitter"

export class LinkingUrls implements IncomingUrls {
  /** `getInitialURL` keeps returning the launch URL, and on Android the URL of the last intent. */
  private readonly reportedUrls = new Set<string>()

  subscribe(listener: (url: string) => void): Unsubscribe {
    let isSubscribed = true
    const reportUrl = (url: string): void => {
      this.reportedUrls.add(url)
      listener(url)
    }

    const subscription = Linking.addEventListener("url", ({ url }) => reportUrl(url))
    void Linking.getInitialURL().then((url) => {
      if (isSubscribed && url && !this.reportedUrls.has(url)) {
        reportUrl(url)
      }
    })

    return () => {
      isSubscribed = false
      subscription.remove()
    }
  }
}
