import { StyleSheet, useColorScheme } from "react-native"

import { type Colors, darkColors, lightColors } from "./colors"

export interface Theme {
  isDark: boolean
  colors: Colors
}

const lightTheme: Theme = { isDark: false, colors: lightColors }
const darkTheme: Theme = { isDark: true, colors: darkColors }

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme))
  const darkStyles = StyleSheet.create(buildStyles(darkTheme))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
