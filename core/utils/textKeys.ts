import deburr from "lodash/deburr"

const COMBINING_MARKS = /[\u0300-\u036f]/g
const SORTED_DIGIT_COUNT = 12

/** Returns `text` without case or accents, for searching and sorting. */
export function getSearchKey(text: string): string {
  return deburr(text.normalize("NFD").replace(COMBINING_MARKS, "")).toLowerCase()
}

/** Sorts "Van 2" before "Van 10". Faster than `Intl.Collator`, which Hermes runs in native calls. */
export function getSortKey(text: string): string {
  return getSearchKey(text).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, "0"))
}
