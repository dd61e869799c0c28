import type { ReactElement } from "react"

import { SCENARIO_NAMES } from "dev/fixtures/scenarios/scenarios"
import type { Preview } from "dev/preview/Preview"

import { LockControls } from "./LockControls"
import { PhoneControls } from "./PhoneControls"
import { ShareControls } from "./ShareControls"

export function Panel({ preview }: { preview: Preview }): ReactElement {
  return (
    <aside className="panel" aria-label="Simulator">
      <header>
        <h2>Simulator</h2>
        <button onClick={() => void preview.reset()}>Reset scenario</button>
      </header>
      <nav className="segments" aria-label="Scenarios">
        {SCENARIO_NAMES.map((name) => (
          <a key={name} href={`?scenario=${name}`} aria-current={name === preview.scenarioName}>
            {name}
          </a>
        ))}
      </nav>
      <h3>Phone</h3>
      <PhoneControls preview={preview} />
      <ShareControls preview={preview} />
      <h3>Simulated locks</h3>
      <div className="card">
        {preview.locks.map((lock) => (
          <LockControls key={lock.device.serial} lock={lock} />
        ))}
      </div>
    </aside>
  )
}
