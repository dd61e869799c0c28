import { nanoid } from "nanoid"

import type { LockSession, LockStatus } from "core/transport/lockTypes"

import type { Lock, LockAccess } from "./lock"

export type LockIdentity = Pick<Lock, "serial" | "model" | "name" | "groupId">

/** The record of a lock that has reported nothing yet. */
export function createLockRecord(identity: LockIdentity, access: LockAccess, now: number): Lock {
  return {
    id: nanoid(),
    bleId: null,
    ...identity,
    ...access,
    accessProblem: null,
    state: "unknown",
    battery: null,
    firmware: null,
    features: null,
    delayEnabled: false,
    delaySeconds: 0,
    openingTimeSeconds: null,
    shareEpoch: 0,
    logSequence: 0,
    logCursor: 0,
    lastSeenAt: null,
    lastUsedAt: now,
    latestEventAt: null,
    adminBlockedUntil: null,
  }
}

export function getStatusFields(status: LockStatus): Partial<Lock> {
  return {
    state: status.state,
    battery: status.battery,
    delayEnabled: status.settings.delayEnabled,
    delaySeconds: status.settings.delaySeconds,
    openingTimeSeconds: status.settings.openingTimeSeconds ?? null,
    shareEpoch: status.shareEpoch,
    logSequence: status.logSequence,
  }
}

export function getSessionFields(bleId: string, session: LockSession, now: number): Partial<Lock> {
  return {
    ...getStatusFields(session.status),
    bleId,
    model: session.model,
    firmware: session.firmwareVersion,
    features: session.features,
    accessProblem: null,
    lastSeenAt: now,
  }
}
