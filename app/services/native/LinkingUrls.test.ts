import { Linking } from "react-native"

import { LinkingUrls } from "./LinkingUrls"

const SHARE_URL = "digitallockcontrol://share/1/secret.data/end"
const listener = jest.fn()

function emitUrl(url: string) {
  jest.mocked(Linking).addEventListener.mock.lastCall?.[1]({ url })
}

beforeEach(() => {
  listener.mockClear()
  jest.mocked(Linking).getInitialURL.mockResolvedValue(SHARE_URL)
})

test("reports the launch URL to the first subscription only", async () => {
  const urls = new LinkingUrls()

  urls.subscribe(listener)
  urls.subscribe(listener)
  await Linking.getInitialURL()

  expect(listener.mock.calls).toEqual([[SHARE_URL]])
})

test("keeps the launch URL if the first subscription ends before it is known", async () => {
  const urls = new LinkingUrls()

  urls.subscribe(jest.fn())()
  urls.subscribe(listener)
  await Linking.getInitialURL()

  expect(listener.mock.calls).toEqual([[SHARE_URL]])
})

test("reports a URL again when the user opens it again", async () => {
  new LinkingUrls().subscribe(listener)
  await Linking.getInitialURL()

  emitUrl(SHARE_URL)

  expect(listener).toHaveBeenCalledTimes(2)
})
