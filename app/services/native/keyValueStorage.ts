import { createAsyncStorage } from "@react-native-async-storage/async-storage"

import type { KeyValueStorage } from "core/storage/KeyValueStorage"

/** A named instance is an SQLite database. The default instance has no transactions on iOS. */
export const keyValueStorage: KeyValueStorage = createAsyncStorage("digital-lock-control")
