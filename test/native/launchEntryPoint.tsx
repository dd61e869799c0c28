import "./mockNativeModules"

import { renderAsync } from "@testing-library/react-native"
import { AppRegistry } from "react-native"

import { advanceAppTime } from "test/renderApp"

import { name as appName } from "../../app.json"

const registerComponent = jest.spyOn(AppRegistry, "registerComponent")

/** Loads the module at `path` and renders the component that it registers, as native code does. */
export async function launchEntryPoint(path: string): Promise<void> {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })
  jest.requireActual(path)
  const getComponent = registerComponent.mock.calls.find(([name]) => name === appName)?.[1]
  if (!getComponent) {
    throw new Error(`${path} registers no component named ${appName}`)
  }
  const Root = getComponent()
  await renderAsync(<Root />)
  await advanceAppTime(0)
}
