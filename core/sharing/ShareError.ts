export type ShareErrorCode =
  | "not_found" // The text holds no share URL.
  | "incomplete" // The URL is truncated or altered, or its payloads are invalid.
  | "unsupported_version"
  | "too_large"
  | "too_many_locks"

/** `message` never contains any part of the share. */
export class ShareError extends Error {
  override readonly name = "ShareError"

  constructor(
    readonly code: ShareErrorCode,
    message: string,
  ) {
    super(message)
  }
}
