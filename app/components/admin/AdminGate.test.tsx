import { NavigationContainer } from "@react-navigation/native"
import { render, screen } from "@testing-library/react-native"

import { Text } from "app/components/base/Text"
import { AppContext } from "app/models/AppContext"
import { launchAsAdmin } from "test/steps/adminSession"

import { AdminGate } from "./AdminGate"

test("a shared lock gets neither the content nor the PIN prompt, even with a session", async () => {
  const { site, app, model } = await launchAsAdmin()
  model.assignFields({ addedVia: "share" })

  render(
    <AppContext value={{ services: site.phone, stores: app }}>
      <NavigationContainer>
        <AdminGate lock={model} isPromptDeferred>
          <Text>Content</Text>
        </AdminGate>
      </NavigationContainer>
    </AppContext>,
  )

  expect(screen.getByText("Admin isn't available")).toBeOnTheScreen()
  expect(screen.queryByText("Content")).toBeNull()
  expect(screen.queryByLabelText("Admin PIN")).toBeNull()
})
