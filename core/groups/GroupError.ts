export type GroupErrorCode = "cycle" | "too_deep" | "too_many_groups" | "not_found"

export class GroupError extends Error {
  override readonly name = "GroupError"

  constructor(
    readonly code: GroupErrorCode,
    message: string,
  ) {
    super(message)
  }
}
