import { bytesToHex } from "@noble/hashes/utils.js"
import omit from "lodash/omit"

import type { RequestOf } from "core/protocol/requests"
import { FIRMWARE_PUBLIC_KEY } from "dev/fixtures/firmwareKey"

import type { CredentialRecord } from "./LockMemory"
import { LOCK_MODELS } from "./lockModels"
import { takePage } from "./paging"
import type { Reply } from "./Reply"
import { RequestError } from "./RequestError"
import type { Session } from "./Session"
import { FirmwareImageError, verifyFirmwareImage } from "./verifyFirmwareImage"

const MIN_FIRMWARE_BATTERY = 30

export type AdminRequest = RequestOf<
  | "set_settings"
  | "set_pin"
  | "list_grants"
  | "revoke_grant"
  | "start_firmware_update"
  | "write_firmware"
  | "commit_firmware"
>

/** Runs `request` for a session whose admin rights have been checked. */
export function runAdminRequest(
  session: Session,
  caller: CredentialRecord,
  request: AdminRequest,
): Reply {
  const { accessTable, firmwareSlot, log } = session.device
  switch (request.type) {
    case "set_settings":
      return setSettings(session, caller, request)
    case "set_pin":
      return setPin(session, caller, request)
    case "list_grants": {
      const grants = accessTable.listGrants(caller).slice(request.offset)
      const { page, hasMore } = takePage(grants, session.connection.mtu)
      return { result: { grants: page, hasMore } }
    }
    case "revoke_grant":
      accessTable.revokeGrant(bytesToHex(request.grantId), caller)
      return { result: {}, logEntry: log.recordEvent("settings", "ok", caller.label) }
    case "start_firmware_update":
      return startFirmwareUpdate(session, request)
    case "write_firmware":
      firmwareSlot.writeChunk(session, request.offset, request.data)
      return { result: {} }
    case "commit_firmware":
      return commitFirmware(session, caller)
  }
}

function setSettings(
  session: Session,
  caller: CredentialRecord,
  request: RequestOf<"set_settings">,
): Reply<"set_settings"> {
  const { identity, memory, bolt, log } = session.device
  const { features } = LOCK_MODELS[identity.model]
  assertSupported(request.delaySeconds, features.delaySeconds)
  assertSupported(request.openingTimeSeconds, features.openingTimeSeconds)
  memory.settings = { ...memory.settings, ...omit(request, "type") }
  bolt.restartDelay()
  const logEntry = log.recordEvent("settings", "ok", caller.label)
  return { result: { status: session.getStatus() }, logEntry }
}

function assertSupported(
  value: number | undefined,
  range: { min: number; max: number } | undefined,
): void {
  if (value !== undefined && (!range || value < range.min || value > range.max)) {
    throw new RequestError("invalid_request")
  }
}

function setPin(
  session: Session,
  caller: CredentialRecord,
  { level, pin }: RequestOf<"set_pin">,
): Reply<"set_pin"> {
  const { memory, accessTable, log, connections } = session.device
  if (pin === memory.pins[level === "user" ? "admin" : "user"]) {
    throw new RequestError("pin_conflict")
  }
  memory.pins[level] = pin
  accessTable.revokeLevel(level, caller)
  const logEntry = log.recordEvent("pin_change", "ok", caller.label)
  const closeOtherConnections = (): void => {
    for (const connection of connections) {
      if (connection === session.connection) continue
      connection.session?.enforceAccess()
      connection.close()
    }
  }
  return { result: { status: session.getStatus() }, logEntry, afterResponse: closeOtherConnections }
}

function startFirmwareUpdate(
  session: Session,
  { imageByteCount }: RequestOf<"start_firmware_update">,
): Reply<"start_firmware_update"> {
  const { identity, memory, firmwareSlot } = session.device
  if (!LOCK_MODELS[identity.model].features.firmwareUpdate) {
    throw new RequestError("invalid_request")
  }
  if (memory.battery < MIN_FIRMWARE_BATTERY) throw new RequestError("battery_low")
  firmwareSlot.startTransfer(session, imageByteCount)
  return { result: {} }
}

function commitFirmware(session: Session, caller: CredentialRecord): Reply<"commit_firmware"> {
  const { device } = session
  const { identity, memory, firmwareSlot, log } = device
  const image = firmwareSlot.finishTransfer(session)
  try {
    memory.firmwareVersion = verifyFirmwareImage(image, {
      model: identity.model,
      version: memory.firmwareVersion,
      publicKey: FIRMWARE_PUBLIC_KEY,
    })
  } catch (error) {
    if (!(error instanceof FirmwareImageError)) throw error
    const logEntry = log.recordEvent("firmware", "failed", caller.label)
    throw new RequestError("image_rejected", { logEntry })
  }
  return {
    result: { firmwareVersion: memory.firmwareVersion },
    logEntry: log.recordEvent("firmware", "ok", caller.label),
    afterResponse: () => device.restart(),
  }
}
