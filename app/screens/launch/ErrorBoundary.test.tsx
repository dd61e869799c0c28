import { fireEvent, render, screen } from "@testing-library/react-native"

import { Text } from "app/components/base/Text"
import { TestSite } from "test/TestSite"

import { ErrorBoundary } from "./ErrorBoundary"

const error = new Error("Rendering failed")

function renderFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementationOnce(() => undefined)
  const { phone } = new TestSite()
  const capture = jest.spyOn(phone.crashReporter, "capture").mockImplementation(() => undefined)
  const fault = { isActive: true }
  function FailingScreen() {
    if (fault.isActive) throw error
    return <Text>Locks</Text>
  }
  render(
    <ErrorBoundary services={phone}>
      <FailingScreen />
    </ErrorBoundary>,
  )
  return { capture, fault }
}

test("a rendering error is reported", () => {
  const { capture } = renderFailingScreen()

  expect(capture).toHaveBeenCalledWith(error)
})

test("Try again mounts the screens again", () => {
  const { fault } = renderFailingScreen()
  fault.isActive = false

  fireEvent.press(screen.getByRole("button", { name: "Try again" }))

  expect(screen.getByText("Locks")).toBeOnTheScreen()
})
