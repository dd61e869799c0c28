import noop from "lodash/noop"
import { createContext, type Dispatch, type SetStateAction } from "react"

export const SHEET_HOST_NAME = "sheets"

export const InSheetContext = createContext(false)

/** The ids of the open sheets, with the topmost last. */
export const OpenSheetIdsContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  noop,
])
