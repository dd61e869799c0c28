import { getSearchKey } from "core/utils/textKeys"

const SERIAL_PREFIX = /^dlc[- ]?/
/** A shorter query without the prefix, such as "1" or "a", occurs in most serials. */
const MIN_SERIAL_QUERY_LENGTH = 3

export interface SearchableLock {
  name: string
  serial: string
  /** The lock's group and that group's ancestors. */
  groupNames: readonly string[]
}

/** A lock matches if its name and group names contain every word, or its serial contains `query`. */
export function createSearchPredicate(query: string): (lock: SearchableLock) => boolean {
  const queryKey = getSearchKey(query).trim()
  const words = queryKey.split(/\s+/)
  const serialQuery = queryKey.replace(SERIAL_PREFIX, "").toUpperCase()
  const isSerialQuery = queryKey.length >= MIN_SERIAL_QUERY_LENGTH

  return ({ name, serial, groupNames }) => {
    const textKey = getSearchKey([name, ...groupNames].join(" "))
    return (
      words.every((word) => textKey.includes(word)) ||
      (isSerialQuery && serial.includes(serialQuery))
    )
  }
}
