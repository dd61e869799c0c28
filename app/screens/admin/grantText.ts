import { translate } from "app/i18n/translate"
import type { DateFormats } from "app/i18n/useDateFormats"
import type { Grant } from "core/transport/lockTypes"

export function getGrantLabel(grant: Grant): string {
  return grant.label || translate("admin.grants.unnamed")
}

/** One line each for where the access came from, its last use and, for a share, its expiry. */
export function getGrantDetails(
  { accessType, lastUsedAt, expiresAt }: Grant,
  issuer: Grant | undefined,
  { formatDateTime }: DateFormats,
): string[] {
  const lastUse =
    lastUsedAt === null
      ? translate("admin.grants.neverUsed")
      : translate("admin.grants.lastUsed", { time: formatDateTime(lastUsedAt) })
  if (accessType !== "share") {
    return [translate(`admin.grants.addedWith.${accessType}`), lastUse]
  }
  const expiry =
    expiresAt === null
      ? translate("sharing.noExpiry")
      : translate("admin.grants.expires", { time: formatDateTime(expiresAt) })
  return issuer ? [getIssuerText(issuer), lastUse, expiry] : [lastUse, expiry]
}

function getIssuerText(issuer: Grant): string {
  return issuer.isCaller
    ? translate("admin.grants.sharedFromThisPhone")
    : translate("admin.grants.sharedFrom", { issuer: getGrantLabel(issuer) })
}
