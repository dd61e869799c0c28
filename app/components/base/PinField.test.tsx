import { fireEvent, render, screen } from "@testing-library/react-native"

import { PinField } from "./PinField"

test.each([
  ["removes whitespace from a pasted PIN", " 1234 ", "1234"],
  ["keeps leading zeros", "0042", "0042"],
  ["does not truncate an overlong PIN", "123456789", "123456789"],
])("%s", (_title, text, expectedPin) => {
  const onChangeText = jest.fn()
  render(<PinField label="PIN" value="" onChangeText={onChangeText} />)
  fireEvent.changeText(screen.getByLabelText("PIN"), text)
  expect(onChangeText).toHaveBeenCalledWith(expectedPin)
})

test("masks the PIN until it is revealed", () => {
  render(<PinField label="PIN" value="0042" onChangeText={jest.fn()} />)
  expect(screen.getByLabelText("PIN")).toHaveProp("secureTextEntry", true)
  fireEvent.press(screen.getByRole("button", { name: "Show PIN" }))
  expect(screen.getByLabelText("PIN")).toHaveProp("secureTextEntry", false)
})
