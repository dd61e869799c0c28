import { toHex } from "@exodus/bytes/hex.js"

import type { GrantMessage, StatusMessage } from "core/protocol/responses"

import type { Grant, LockStatus } from "./lockTypes"

export function toLockStatus(message: StatusMessage): LockStatus {
  const { state, battery, relockInMs, settings, shareEpoch, logSequence } = message
  return { state, battery, relockInMs, settings, shareEpoch, logSequence }
}

export function toGrant(message: GrantMessage): Grant {
  return {
    ...message,
    grantId: toHex(message.grantId),
    issuerGrantId: message.issuerGrantId && toHex(message.issuerGrantId),
  }
}
