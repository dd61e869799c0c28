import { format } from "node:util"

const messages: string[] = []

// Recorded instead of thrown, since the code under test could catch the error.
function recordMessage(...values: unknown[]): void {
  messages.push(format(...values))
}

console.warn = recordMessage
console.error = recordMessage

afterEach(() => {
  const output = messages.splice(0).join("\n\n")
  if (output) throw new Error(`The test called console.warn or console.error:\n${output}`)
})
