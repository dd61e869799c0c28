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
  notes: string
}

type Column = keyof ActivityCsvRow

const COLUMNS = [
  "at",
  "lock",
  "serial",
  "group",
  "action",
  "result",
  "source",
  "who",
  "notes",
] as const
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF"
const LINE_ENDING = "\r\n"
const ISO_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ssxxx"
/** papaparse's default pattern misses multi-line cells, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/

/** Returns the file's first chunk. */
export function formatActivityCsvHeader(getTitle: (column: Column) => string): string {
  return BYTE_ORDER_MARK + formatLines([COLUMNS.map(getTitle)])
}

/** Returns a chunk to append after the header or after another chunk. */
export function formatActivityCsvRows(rows: readonly ActivityCsvRow[]): string {
  return rows.length > 0 ? formatLines(rows.map(getCells)) : ""
}

function getCells(row: ActivityCsvRow): string[] {
  // A spreadsheet would read a bare serial such as 12345E10 or 00123456 as a number.
  const cells = { ...row, at: format(row.at, ISO_TIME_FORMAT), serial: `DLC-${row.serial}` }
  return COLUMNS.map((column) => cells[column] ?? "")
}

function formatLines(lines: string[][]): string {
  const options = { newline: LINE_ENDING, quotes: true, escapeFormulae: FORMULA_PATTERN }
  return unparse(lines, options) + LINE_ENDING
}
