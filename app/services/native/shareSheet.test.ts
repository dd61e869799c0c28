import { Linking } from "react-native"

import { shareSheet } from "./shareSheet"

test("openMailDraft resolves false instead of an error that holds the URL", async () => {
  const mailtoUrl = "mailto:?body=secret"
  jest.mocked(Linking).openURL.mockRejectedValue(new Error(`Unable to open URL: ${mailtoUrl}`))

  expect(await shareSheet.openMailDraft(mailtoUrl)).toBe(false)
})
