// Phone entry points import this module first: crypto-es selects its random source, and cborg
// constructs a TextDecoder, when they load. Hermes provides neither.
import "react-native-get-random-values"

import { TextDecoder } from "@exodus/bytes/encoding-lite.js"

Object.assign(globalThis, { TextDecoder })
