import { type ReactElement, useEffect, useReducer, useState } from "react"

import type { SiteLock } from "dev/fixtures/SiteLock"

import { Select, Switch } from "./controls"

const RESPONSE_DELAYS = [0, 1, 3, 8, 15].map((seconds) => ({
  value: seconds * 1_000,
  label: seconds === 0 ? "None" : `${seconds} s`,
}))

export function LockControls({ lock }: { lock: SiteLock }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0)
  useEffect(() => lock.subscribeToChanges(rerender), [lock])

  const { device, conditions, options } = lock
  const advertisedName = `DLC-${device.serial}`
  const name = options.name ?? advertisedName
  return (
    <section className="lock" aria-label={name}>
      <button className="lock-summary" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        <strong>{name}</strong>
        <span className={`lock-state ${device.state}`}>
          {device.state}
          {!conditions.isInRange && ", out of range"}
        </span>
        <span className="lock-pins">
          User PIN <b>{device.pins.user}</b> · Admin PIN <b>{device.pins.admin}</b>
        </span>
      </button>
      {isOpen && (
        <>
          <p className="lock-identity">
            {advertisedName} · {device.model} · firmware {device.firmwareVersion}
          </p>
          <Switch
            label="In range"
            isOn={conditions.isInRange}
            onChange={(isInRange) => lock.setConditions({ isInRange })}
          />
          <Switch
            label="Power"
            isOn={device.hasPower}
            onChange={(hasPower) => (hasPower ? device.restorePower() : device.losePower())}
          />
          <Switch
            label="Jammed"
            isOn={device.isJammed}
            onChange={(isJammed) => device.setJammed(isJammed)}
          />
          <label className="control">
            Battery {device.battery}%
            <input
              type="range"
              aria-label="Battery"
              value={device.battery}
              onChange={({ target }) => device.setBattery(target.valueAsNumber)}
            />
          </label>
          <Select
            label="Response delay"
            value={conditions.responseDelayMs}
            options={RESPONSE_DELAYS}
            onChange={(responseDelayMs) => lock.setConditions({ responseDelayMs })}
          />
        </>
      )}
    </section>
  )
}
