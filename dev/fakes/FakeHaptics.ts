import type { HapticEffect, Haptics } from "app/services/AppServices"

export class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = []

  trigger(effect: HapticEffect): void {
    this.effects.push(effect)
  }
}
