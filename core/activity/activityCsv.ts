import { format } from "date-fns/format"
import { unparse } from "papaparse"

/** Every field but `at` and `serial` is written as given, so the caller translates it. */
export interface ActivityCsvRow {
  /** Milliseconds since the Unix epoch. */
  at: number
  lock: string
  /** Without the `DLC-` prefix. */
  serial: string
  group: string | null
  action: string
  result: string
  source: string
  who: string | null
}

export type ActivityCsvTitles = Record<keyof ActivityCsvRow, string>

const COLUMNS = ["at", "lock", "serial", "group", "action", "result", "source", "who"] as const
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF"
const LINE_ENDING = "\r\n"
const ISO_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ssxxx"
/** papaparse's default pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/

/** Returns the file's first chunk. */
export function formatActivityCsvHeader(titles: ActivityCsvTitles): string {
  return BYTE_ORDER_MARK + formatLines([titles])
}

/** Returns a chunk to append after the header or after another chunk. */
export function formatActivityCsvRows(rows: readonly ActivityCsvRow[]): string {
  return formatLines(
    rows.map((row) => ({
      ...row,
      at: format(row.at, ISO_TIME_FORMAT),
      // A spreadsheet would read a bare 12345E10 or 00123456 as a number.
      serial: `DLC-${row.serial}`,
    })),
  )
}

function formatLines(records: Record<keyof ActivityCsvRow, string | null>[]): string {
  if (records.length === 0) {
    return ""
  }
  const lines = records.map((record) => COLUMNS.map((column) => record[column] ?? ""))
  const options = { newline: LINE_ENDING, quotes: true, escapeFormulae: FORMULA_PATTERN }
  return unparse(lines, options) + LINE_ENDING
}
