/** `unreadable`: the stored value exists but is corrupt or has an unknown format version. */
export type StorageErrorCode = "read_failed" | "write_failed" | "unreadable"

export class StorageError extends Error {
  override readonly name = "StorageError"

  constructor(
    readonly code: StorageErrorCode,
    message: string,
  ) {
    super(message)
  }
}

/** Runs one call to a storage library and converts its failure to a `StorageError`. */
export async function wrapStorageFailure<Result>(
  code: "read_failed" | "write_failed",
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation()
  } catch (error) {
    throw new StorageError(code, `${code}: ${String(error)}`)
  }
}
