import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake"

import type { KeepAwake } from "app/services/AppServices"

export const keepAwake: KeepAwake = {
  setEnabled(isEnabled) {
    if (isEnabled) {
      activateKeepAwake()
    } else {
      deactivateKeepAwake()
    }
  },
}
