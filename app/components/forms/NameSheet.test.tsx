import { screen } from "@testing-library/react-native"

import { press, renderApp, typeText } from "test/renderApp"
import { TestSite } from "test/TestSite"

test("the backdrop stops closing the sheet once a name is typed", async () => {
  await renderApp(new TestSite().phone)
  await press("Settings", { role: "tab" })
  await press(/^Your name/)
  expect(screen.getByRole("button", { name: "Close" })).toBeOnTheScreen()

  typeText("Name", "Night shift")

  expect(screen.queryByRole("button", { name: "Close" })).toBeNull()
})
