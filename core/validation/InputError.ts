export type InputErrorCode =
  "empty_name" | "long_name" | "invalid_pin" | "too_many_locks" | "duplicate_lock"

/** A refusal of something that the user entered. `message` never contains the input. */
export class InputError extends Error {
  override readonly name = "InputError"

  constructor(
    readonly code: InputErrorCode,
    message: string,
    readonly limit?: number,
  ) {
    super(message)
  }
}
