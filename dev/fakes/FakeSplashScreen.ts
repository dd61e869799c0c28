import type { SplashScreen } from "app/services/AppServices"

export class FakeSplashScreen implements SplashScreen {
  isVisible = true

  hide(): void {
    this.isVisible = false
  }
}
