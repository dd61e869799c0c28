import { InputError } from "./InputError"

/** Returns `text` trimmed and in composed form. `maxLength` counts code points. */
export function parseName(text: string, maxLength: number): string {
  const name = text.normalize("NFC").trim()
  const length = Array.from(name).length
  if (length === 0) {
    throw new InputError("empty_name", "name is empty")
  }
  if (length > maxLength) {
    throw new InputError("long_name", `name length ${length} exceeds ${maxLength}`, maxLength)
  }
  return name
}
