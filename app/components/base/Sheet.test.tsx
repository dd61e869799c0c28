import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { Sheet } from "./Sheet"
import { Text } from "./Text"
import { UiProvider } from "./UiProvider"

jest.useFakeTimers()

function Example({ isOpen = true, isDismissible = true, onClose = jest.fn() }) {
  return (
    <>
      <Text>Screen</Text>
      <Sheet title="Options" isOpen={isOpen} isDismissible={isDismissible} onClose={onClose} />
    </>
  )
}

test("an open sheet hides the screen from screen readers", () => {
  render(<Example />, { wrapper: UiProvider })
  expect(screen.getByText("Options")).toBeOnTheScreen()
  expect(screen.queryByText("Screen")).toBeNull()
})

test("a closed sheet unmounts its content after the exit animation", async () => {
  render(<Example />, { wrapper: UiProvider })
  screen.rerender(<Example isOpen={false} />)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(screen.queryByText("Options", { includeHiddenElements: true })).toBeNull()
})

test("a sheet reopened during its exit animation stays open", async () => {
  render(<Example />, { wrapper: UiProvider })
  screen.rerender(<Example isOpen={false} />)
  screen.rerender(<Example />)
  await act(() => jest.advanceTimersByTimeAsync(1000))
  expect(screen.getByText("Options")).toBeOnTheScreen()
})

test("unmounting an open sheet restores the screen", () => {
  render(<Example />, { wrapper: UiProvider })
  screen.rerender(<Text>Next screen</Text>)
  expect(screen.getByText("Next screen")).toBeOnTheScreen()
})

test("pressing the backdrop calls onClose", () => {
  const onClose = jest.fn()
  render(<Example onClose={onClose} />, { wrapper: UiProvider })
  fireEvent.press(screen.getByRole("button", { name: "Close" }))
  expect(onClose).toHaveBeenCalledTimes(1)
})

test("a non-dismissible sheet has no backdrop button", () => {
  render(<Example isDismissible={false} />, { wrapper: UiProvider })
  expect(screen.queryByRole("button", { name: "Close" })).toBeNull()
})
