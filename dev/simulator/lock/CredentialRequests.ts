import { equalBytes } from "@noble/curves/utils.js"
import { bytesToHex } from "@noble/hashes/utils.js"

import { ProtocolError } from "core/protocol/ProtocolError"
import type { RequestOf } from "core/protocol/requests"

import { type AdminRequest, runAdminRequest } from "./adminRequests"
import type { CredentialRecord } from "./LockMemory"
import { answerPinExchange, type PinExchange } from "./pinExchange"
import type { Reply } from "./Reply"
import { RequestError } from "./RequestError"
import type { Session } from "./Session"

type CredentialRequest =
  RequestOf<"revoke_share" | "start_admin_handshake" | "confirm_admin_handshake"> | AdminRequest

/** The requests that a share may not send, and the admin rights of one session. */
export class CredentialRequests {
  private hasAdminRights = false
  private adminExchange: PinExchange | null = null

  constructor(
    private readonly session: Session,
    private readonly credential: CredentialRecord,
  ) {}

  runRequest(request: CredentialRequest): Reply {
    switch (request.type) {
      case "revoke_share":
        return this.revokeShare(request)
      case "start_admin_handshake":
        return this.startAdminHandshake(request)
      case "confirm_admin_handshake":
        return this.confirmAdminHandshake(request)
      default:
        if (!this.hasAdminRights) throw new RequestError("forbidden")
        return runAdminRequest(this.session, this.credential, request)
    }
  }

  private revokeShare({ shareId, expiresAt }: RequestOf<"revoke_share">): Reply<"revoke_share"> {
    const { accessTable, log } = this.session.device
    const record = accessTable.recordShare({
      issuerId: this.credential.credentialId,
      shareId: bytesToHex(shareId),
      label: "",
      expiresAt,
    })
    record.isRevoked = true
    return { result: {}, logEntry: log.recordEvent("settings", "ok", this.credential.label) }
  }

  private startAdminHandshake(
    request: RequestOf<"start_admin_handshake">,
  ): Reply<"start_admin_handshake"> {
    const { device, challenge } = this.session
    const attempt = device.throttle.countAttempt("session")
    this.adminExchange = answerPinExchange(device, "admin", challenge.hash, request)
    return { result: { ...this.adminExchange.reply, ...attempt } }
  }

  private confirmAdminHandshake({
    tag,
    phoneTimeMs,
  }: RequestOf<"confirm_admin_handshake">): Reply<"confirm_admin_handshake"> {
    const { device, connection } = this.session
    const exchange = this.adminExchange
    this.adminExchange = null
    if (!exchange) throw new RequestError("invalid_request")
    if (!equalBytes(tag, exchange.expectedPhoneTag)) {
      throw new ProtocolError("confirm_admin_handshake has a wrong tag")
    }
    this.hasAdminRights = true
    device.throttle.clearCounters("admin")
    device.clock.setTime(phoneTimeMs)
    return { result: {}, afterResponse: () => connection.replaceKeys(exchange.keys) }
  }
}
