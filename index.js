import "app/services/native/polyfills"

import { AppRegistry } from "react-native"

import { App } from "app/App"
import { createNativeServices } from "app/services/native/nativeServices"

import { name as appName } from "./app.json"

const services = createNativeServices()

function Root() {
  return <App services={services} />
}

AppRegistry.registerComponent(appName, () => Root)
