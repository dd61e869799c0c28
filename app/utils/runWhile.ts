import { reaction } from "mobx"

import type { Unsubscribe } from "core/utils/Emitter"

/** Calls `start` whenever the observable `condition` turns true, and its result when it ends. */
export function runWhile(condition: () => boolean, start: () => Unsubscribe): Unsubscribe {
  let stop: Unsubscribe | undefined
  const disposeReaction = reaction(
    condition,
    (isTrue) => {
      stop?.()
      stop = isTrue ? start() : undefined
    },
    { fireImmediately: true },
  )
  return () => {
    disposeReaction()
    stop?.()
  }
}
