import type { Unsubscribe } from "core/utils/Emitter"

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of unsubscribes) {
      unsubscribe()
    }
  }
}
