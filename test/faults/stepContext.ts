import type { SimulatedLock } from "dev/simulator/SimulatedLock"

import type { FaultSimulation } from "./FaultSimulation"
import type { ObservedPhone } from "./ObservedPhone"

export interface StepContext {
  simulation: FaultSimulation
  phone: ObservedPhone
  lock: SimulatedLock
  /** An arbitrary natural number, from which the step picks its variant. */
  value: number
}

export function pickOption<Option>(options: readonly Option[], value: number): Option {
  return options[value % options.length]
}
