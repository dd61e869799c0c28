import { I18n } from "i18n-js"

import { english } from "./english"

/** A message with plural forms. The `count` parameter selects one. */
interface PluralMessage {
  one: string
  other: string
}

type KeysOf<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeysOf<Messages[Key]>}`
}[keyof Messages & string]

/** The dotted path of a message, such as `common.cancel`. */
export type TranslationKey = KeysOf<typeof english>

const i18n = new I18n({ en: english })

export function translate(key: TranslationKey, params?: Record<string, string | number>): string {
  return i18n.t(key, params)
}
