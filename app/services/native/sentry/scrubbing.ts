import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from "@sentry/react-native"

import type { Breadcrumb as AppBreadcrumb } from "app/services/AppServices"

const ALLOWED_CATEGORIES = new Set<unknown>([
  "screen",
  "command",
] satisfies AppBreadcrumb["category"][])

/** Applied in order, so that a URL is removed whole before its parts can match. */
const SECRET_PATTERNS = [
  /mailto:\S*/gi,
  // A share link, plain or percent-encoded. It can span lines or lack its terminator.
  /digitallockcontrol(?::|%3A)[\s\S]*?(?:(?:\/|%2F)end\b|$)/gi,
  // Base64, base64url or hex. Short text counts only with a digit, which spares identifiers.
  /[\w+/=-]{32,}|(?=[\w+/=-]*\d)[\w+/=-]{16,}/g,
  // A Bluetooth address.
  /(?:[\dA-F]{2}:){5}[\dA-F]{2}/gi,
  // Bytes printed as a list of numbers.
  /(?:\d{1,3},\s?){7,}\d{1,3}/g,
  // A PIN.
  /\d{4,}/g,
]

function scrubText(text: string | undefined): string | undefined {
  return (
    text && SECRET_PATTERNS.reduce((result, pattern) => result.replace(pattern, "[Filtered]"), text)
  )
}

/** The stack parser mistakes lines of a multi-line message for frames, which have no position. */
function hasCodePosition(frame: StackFrame): boolean {
  return frame.lineno !== undefined || frame.instruction_addr !== undefined
}

function scrubException(exception: Exception): Exception {
  const frames = exception.stacktrace?.frames?.filter(hasCodePosition).map((frame) => ({
    ...frame,
    abs_path: scrubText(frame.abs_path),
    filename: scrubText(frame.filename),
    function: scrubText(frame.function),
  }))
  return {
    ...exception,
    type: scrubText(exception.type),
    value: scrubText(exception.value),
    stacktrace: frames && { frames },
  }
}

/** Returns null for a breadcrumb that the app did not add, such as a console or network one. */
export function scrubBreadcrumb({ category, message, timestamp }: Breadcrumb): Breadcrumb | null {
  return ALLOWED_CATEGORIES.has(category)
    ? { category, message: scrubText(message), timestamp }
    : null
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: scrubText(event.message),
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    // Native breadcrumbs are merged into the event without passing `beforeBreadcrumb`.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    // Holds the properties of a thrown value that is not an Error.
    extra: undefined,
    request: undefined,
  }
}
