import BootSplash from "react-native-bootsplash"

import type { SplashScreen } from "app/services/AppServices"

export const splashScreen: SplashScreen = {
  hide() {
    void BootSplash.hide({ fade: true })
  },
}
