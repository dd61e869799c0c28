import { useEffect, useRef } from "react"
import { BackHandler, Platform } from "react-native"

/** Consumes Android's back action while `isEnabled`. The handler enabled last takes priority. */
export function useAndroidBack(isEnabled: boolean, onBack?: () => void): void {
  // React 19.2's `useEffectEvent` keeps a stale closure inside `memo`, which `observer` applies.
  const onBackRef = useRef(onBack)
  useEffect(() => {
    onBackRef.current = onBack
  })
  useEffect(() => {
    if (!isEnabled || Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBackRef.current?.()
      return true
    })
    return () => subscription.remove()
  }, [isEnabled])
}
