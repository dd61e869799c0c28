import "app/services/native/polyfills"

import { Suspense, use } from "react"
import { AppRegistry } from "react-native"

import { App } from "app/App"

import { name as appName } from "../../app.json"
import { createSimulatedServices } from "./createSimulatedServices"

const servicesPromise = createSimulatedServices()

/** Suspends, behind the splash screen, until the locks are restored. */
function SimulatedApp() {
  return <App services={use(servicesPromise)} />
}

function Root() {
  return (
    <Suspense>
      <SimulatedApp />
    </Suspense>
  )
}

AppRegistry.registerComponent(appName, () => Root)
