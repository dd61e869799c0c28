import { millisecondsInDay } from "date-fns/constants"

import type { FaultSimulation } from "./FaultSimulation"
import { pickOption, type StepContext } from "./stepContext"

const DELAYS_MS = [0, 700, 2_900, 4_000, 6_000]
const STORAGE_LATENCIES_MS = [30, 150, 600]
const STORAGE_NAMES = ["keyValueStorage", "credentialStorage"] as const

export const FAULT_STEPS: Record<string, (context: StepContext) => void> = {
  dropConnection({ simulation, lock, value }) {
    const direction = pickOption(["to_lock", "to_phone"] as const, value)
    simulation.site.radio.dropAfterPackets(lock.serial, direction, Math.floor(value / 2) % 6)
  },
  delayRequests({ simulation, lock, value }) {
    const delayMs = pickOption(DELAYS_MS, value)
    simulation.site.radio.setRequestDelay(lock.serial, delayMs)
    simulation.ledger.maxRequestDelayMs = Math.max(simulation.ledger.maxRequestDelayMs, delayMs)
  },
  delayResponses({ simulation, lock, value }) {
    simulation.site.radio.setResponseDelay(lock.serial, pickOption(DELAYS_MS, value))
  },
  toggleRange({ simulation: { site }, lock }) {
    site.radio.setInRange(lock.serial, !site.radio.isInRange(lock.serial))
  },
  toggleJam({ lock }) {
    lock.setJammed(!lock.isJammed)
  },
  togglePower({ simulation, lock }) {
    simulation.ledger.serialsWithUntrustedClock.add(lock.serial)
    if (lock.hasPower) lock.losePower()
    else lock.restorePower()
  },
  changeClock({ simulation, phone, value }) {
    phone.services.clock.wallTimeOffsetMs = pickOption([-2, 0, 2], value) * millisecondsInDay
    // A lock takes its time from any phone that has a PIN, and never from a share.
    for (const { serial } of simulation.locks) {
      if (
        simulation.ledger.filterAccesses(serial, ({ label }) => label === phone.label).length > 0
      ) {
        simulation.ledger.serialsWithUntrustedClock.add(serial)
      }
    }
  },
  toggleBackground({ phone: { services } }) {
    const isActive = services.appState.getStatus() === "active"
    services.appState.setStatus(isActive ? "background" : "active")
  },
  toggleBluetooth({ phone: { services } }) {
    const { gattClient } = services
    gattClient.setBluetoothState(gattClient.bluetoothState === "on" ? "off" : "on")
  },
  failWrite({ phone, value }) {
    phone.services[pickOption(STORAGE_NAMES, value)].faults.failNext("write")
  },
  delayStorage({ phone, value }) {
    const storage = phone.services[pickOption(STORAGE_NAMES, value)]
    storage.faults.latencyMs = pickOption(STORAGE_LATENCIES_MS, value)
  },
  killApp({ phone }) {
    phone.kill()
  },
  killAppAfterWrite({ phone, value }) {
    phone.killAfterNextWrite(pickOption(STORAGE_NAMES, value))
  },
}

export function clearFaults({ site: { radio }, locks, phones }: FaultSimulation): void {
  for (const lock of locks) {
    radio.setInRange(lock.serial, true)
    radio.setRequestDelay(lock.serial, 0)
    radio.setResponseDelay(lock.serial, 0)
    // Replaces any scheduled drop with one that never happens.
    radio.dropAfterPackets(lock.serial, "to_lock", Infinity)
    lock.restorePower()
  }
  for (const { services } of phones) {
    services.appState.setStatus("active")
    services.gattClient.setBluetoothState("on")
    STORAGE_NAMES.forEach((name) => services[name].faults.clear())
  }
}
