import { AppState } from "react-native"

import type { AppStateSource, AppStateStatus } from "app/services/AppServices"

/** iOS can also report `unknown` during launch. */
function toStatus(state: string): AppStateStatus {
  return state === "active" || state === "background" ? state : "inactive"
}

export const appState: AppStateSource = {
  getStatus: () => toStatus(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) => listener(toStatus(state)))
    return () => subscription.remove()
  },
}
