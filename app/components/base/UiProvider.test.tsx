import { act, render, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { Sheet } from "./Sheet"
import { showToast } from "./showToast"
import { Text } from "./Text"
import { UiProvider } from "./UiProvider"

jest.useFakeTimers()
beforeEach(() => jest.clearAllMocks())

test("the cover hides an open sheet from screen readers", () => {
  render(
    <UiProvider cover={<Text>Cover</Text>}>
      <Sheet title="Options" isOpen onClose={jest.fn()} />
    </UiProvider>,
  )
  expect(screen.getByText("Cover")).toBeOnTheScreen()
  expect(screen.queryByText("Options")).toBeNull()
})

test("a toast is announced", () => {
  render(<UiProvider>{null}</UiProvider>)
  act(() => showToast("Saved"))
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Saved")
})

test("a toast below the cover is not announced", () => {
  render(<UiProvider cover={<Text>Cover</Text>}>{null}</UiProvider>)
  act(() => showToast("Saved"))
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled()
})
