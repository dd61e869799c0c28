import NativeClipboard from "@react-native-clipboard/clipboard"

import type { Clipboard } from "app/services/AppServices"

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
}
