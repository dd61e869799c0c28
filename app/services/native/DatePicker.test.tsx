import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { AppState, Platform } from "react-native"

import { DatePicker } from "./DatePicker"

const AFTERNOON = new Date(2027, 0, 10, 15, 30)

function renderPicker(platform: "android" | "ios") {
  jest.replaceProperty(Platform, "OS", platform)
  const onChange = jest.fn()
  render(
    <DatePicker
      accessibilityLabel="From"
      value={AFTERNOON}
      minimumDate={AFTERNOON}
      maximumDate={AFTERNOON}
      onChange={onChange}
    />,
  )
  return onChange
}

test("on iOS, a picked day is reported as its local midnight", () => {
  const onChange = renderPicker("ios")

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, AFTERNOON)

  expect(onChange).toHaveBeenCalledWith(new Date(2027, 0, 10))
})

test("on Android, the field opens a dialog whose limits span whole days", () => {
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue()
  renderPicker("android")

  fireEvent.press(screen.getByRole("button", { name: "From" }))

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({
      minimumDate: new Date(2027, 0, 10),
      maximumDate: new Date(2027, 0, 10, 23, 59, 59, 999),
    }),
  )
})

test("on Android, the dialog closes when the app enters the background", () => {
  const dismiss = jest.spyOn(DateTimePickerAndroid, "dismiss").mockResolvedValue(true)
  renderPicker("android")

  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]("background")

  expect(dismiss).toHaveBeenCalledWith("date")
})
