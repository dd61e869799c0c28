import type { KeepAwake } from "app/services/AppServices"

export class FakeKeepAwake implements KeepAwake {
  isEnabled = false

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled
  }
}
