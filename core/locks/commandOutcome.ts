import { getAccessProblem } from "core/connections/accessProblem"
import { isLockError } from "core/transport/LockError"

export type CommandFailureReason =
  | "out_of_range"
  | "no_response"
  | "jammed"
  | "battery_low"
  | "access_ended"
  | "bluetooth_unavailable"
  | "busy"
  | "unexpected"

export interface CommandFailure {
  result: "failed" | "timeout"
  reason: CommandFailureReason
}

/** `cancelled`: nothing was sent, and nothing is logged. */
export type CommandOutcome = { result: "ok" } | { result: "cancelled" } | CommandFailure

export function classifyCommandError(error: unknown): CommandFailure {
  if (isLockError(error, "out_of_range", "not_connected")) {
    return { result: "timeout", reason: "out_of_range" }
  }
  if (isLockError(error, "timeout", "deadline_exceeded", "connection_lost")) {
    return { result: "timeout", reason: "no_response" }
  }
  if (getAccessProblem(error)) {
    return { result: "failed", reason: "access_ended" }
  }
  const reasons = ["jammed", "battery_low", "bluetooth_unavailable", "busy"] as const
  const reason = reasons.find((code) => isLockError(error, code)) ?? "unexpected"
  return { result: "failed", reason }
}
