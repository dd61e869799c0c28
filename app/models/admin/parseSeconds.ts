export interface SecondsRange {
  min: number
  max: number
}

/** Returns the whole number in `text`, or null if there is none or it is outside `range`. */
export function parseSeconds(text: string, { min, max }: SecondsRange): number | null {
  const seconds = Number(text)
  return /^\d+$/.test(text.trim()) && seconds >= min && seconds <= max ? seconds : null
}
