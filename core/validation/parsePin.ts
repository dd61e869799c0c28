import { InputError } from "./InputError"

/** Whitespace, and the zero-width and direction marks that copying from a message adds. */
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g
/** Typed by the Arabic and Persian number pads. The low four bits of each are its value. */
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g

/** Returns the PIN in `text` as 4 to 8 ASCII digits, with leading zeros kept. */
export function parsePin(text: string): string {
  const pin = text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
  if (!/^\d{4,8}$/.test(pin)) {
    throw new InputError("invalid_pin", "pin must be 4 to 8 digits")
  }
  return pin
}
