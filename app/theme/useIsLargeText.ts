import { useWindowDimensions } from "react-native"

const MAX_REGULAR_FONT_SCALE = 1.3

/** True if the phone's text size needs layouts that stack, or omit decoration, to fit. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE
}
