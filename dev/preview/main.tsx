import "./styles/page.css"
import "./styles/phone.css"
import "./styles/panel.css"

import { createRoot } from "react-dom/client"

import { SCENARIO_NAMES } from "dev/fixtures/scenarios/scenarios"

import { cacheColorScheme } from "./cacheColorScheme"
import { emulateLargeText } from "./emulateLargeText"
import { loadPreview } from "./loadPreview"
import { PreviewPage } from "./PreviewPage"

const searchParams = new URLSearchParams(location.search)

cacheColorScheme()
if (searchParams.get("text") === "large") {
  emulateLargeText()
}

const rootElement = document.getElementById("root")
if (!rootElement) {
  throw new Error('index.html has no element with id "root"')
}
const root = createRoot(rootElement)
const requestedName = searchParams.get("scenario") ?? "sample"
const scenarioName = SCENARIO_NAMES.find((name) => name === requestedName)

if (scenarioName) {
  root.render(<PreviewPage preview={await loadPreview(scenarioName)} />)
} else {
  root.render(
    <p role="alert">
      There is no scenario “{requestedName}”. Use one of: {SCENARIO_NAMES.join(", ")}.
    </p>,
  )
}
