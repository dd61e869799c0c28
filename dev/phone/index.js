import "app/services/native/polyfills"

import { Suspense } from "react"
import { AppRegistry } from "react-native"

import { name as appName } from "../../app.json"
import { SimulatedApp } from "./SimulatedApp"

function Root() {
  return (
    <Suspense>
      <SimulatedApp />
    </Suspense>
  )
}

AppRegistry.registerComponent(appName, () => Root)
