import { createContext, useContext } from "react"

import type { AppServices } from "app/services/AppServices"

import type { AppStores } from "./AppStores"

export interface AppContextValue {
  services: AppServices
  stores: AppStores
}

export const AppContext = createContext<AppContextValue | null>(null)

function useAppContext(): AppContextValue {
  const value = useContext(AppContext)
  if (!value) {
    throw new Error("AppContext has no provider above this component")
  }
  return value
}

export function useAppStores(): AppStores {
  return useAppContext().stores
}

/** For services without state or rules of their own, such as the clipboard and the date picker. */
export function useAppServices(): AppServices {
  return useAppContext().services
}
