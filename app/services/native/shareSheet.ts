import { Linking, Share } from "react-native"

import type { ShareSheet } from "app/services/AppServices"

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message })
  },

  openMailDraft: (mailtoUrl) =>
    Linking.openURL(mailtoUrl).then(
      () => true,
      () => false,
    ),
}
