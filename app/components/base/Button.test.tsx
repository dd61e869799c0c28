import { fireEvent, render, screen } from "@testing-library/react-native"

import { Button } from "./Button"

test("a press calls onPress", () => {
  const onPress = jest.fn()
  render(<Button label="Lock" onPress={onPress} />)
  fireEvent.press(screen.getByRole("button", { name: "Lock" }))
  expect(onPress).toHaveBeenCalledTimes(1)
})

test("a loading button is busy and ignores presses", () => {
  const onPress = jest.fn()
  render(<Button label="Lock" isLoading onPress={onPress} />)
  fireEvent.press(screen.getByRole("button", { name: "Lock", busy: true }))
  expect(onPress).not.toHaveBeenCalled()
})
