import { Appearance } from "react-native"

/**
 * Chromium drops a media query's change event if `matches` is read before the event fires, and
 * react-native-web reads it in every render. Without the cache, a theme change can be lost.
 */
export function cacheColorScheme(): void {
  let colorScheme = Appearance.getColorScheme()
  Appearance.addChangeListener((preferences) => (colorScheme = preferences.colorScheme))
  Object.assign(Appearance, { getColorScheme: () => colorScheme })
}
