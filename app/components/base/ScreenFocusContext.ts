import { createContext } from "react"

/** False inside a screen that is mounted while another screen shows. */
export const ScreenFocusContext = createContext(true)
