// Import this module first. Each library runs over a fake native module or is its official mock.
import { AppState, NativeModules } from "react-native"

import { fakeBlePlxModule } from "./fakeBlePlxModule"
import { fakeKeychainModule } from "./fakeKeychainModule"

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest"),
)
jest.mock("@react-native-clipboard/clipboard", () =>
  jest.requireActual("@react-native-clipboard/clipboard/jest/clipboard-mock"),
)
jest.mock("react-native-device-info", () =>
  jest.requireActual("react-native-device-info/jest/react-native-device-info-mock"),
)
jest.mock("react-native-localize", () => jest.requireActual("react-native-localize/mock/jest"))
jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"))

Object.assign(NativeModules, {
  BlePlx: fakeBlePlxModule,
  ReactNativeKCKeepAwake: {},
  RNBootSplash: { hide: jest.fn(() => Promise.resolve()) },
  RNFSManager: { addListener: jest.fn(), removeListeners: jest.fn() },
  RNHapticFeedback: {},
  RNKeychainManager: fakeKeychainModule,
  RNSentry: { disableNativeFramesTracking: jest.fn() },
  RNShare: { getConstants: () => ({}) },
})

AppState.currentState = "active"
