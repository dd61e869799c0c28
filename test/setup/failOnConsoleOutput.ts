import { format } from "node:util"

const LIBRARY_WARNINGS = [
  // The bottom sheet and the reorderable list pass dependency arrays to Reanimated's hooks.
  "[Reanimated] Dependencies should only be used on the web",
  // The bottom sheet looks up a native view tag, which the test renderer does not assign.
  "Couldn't find the scrollable node handle id!",
]

const messages: string[] = []

// Recorded instead of thrown, since the code under test could catch the error.
function recordMessage(...values: unknown[]): void {
  const message = format(...values)
  if (!LIBRARY_WARNINGS.some((warning) => message.startsWith(warning))) messages.push(message)
}

console.warn = recordMessage
console.error = recordMessage

afterEach(() => {
  const output = messages.splice(0).join("\n\n")
  if (output) throw new Error(`The test called console.warn or console.error:\n${output}`)
})
