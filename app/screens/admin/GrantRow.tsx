import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import type { IconName } from "app/components/base/icons"
import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { GrantListStore } from "app/models/admin/GrantListStore"
import { useAppStores } from "app/models/AppContext"
import type { Grant } from "core/transport/lockTypes"

import { getGrantDetails, getGrantLabel } from "./grantText"

const ACCESS_ICONS: Record<Grant["accessType"], IconName> = {
  user: "user-fill",
  admin: "shield-check-fill",
  share: "share-network-fill",
}

interface GrantRowProps {
  list: GrantListStore
  grant: Grant
  onRevoke: (grant: Grant) => void
}

export const GrantRow = observer(function GrantRow({
  list,
  grant,
  onRevoke,
}: GrantRowProps): ReactElement {
  const { bluetooth } = useAppStores()
  const details = getGrantDetails(grant, list.findIssuer(grant), useDateFormats())
  const { isCaller } = grant
  const label = getGrantLabel(grant)
  const value = translate(isCaller ? "admin.grants.thisPhone" : "admin.grants.revoke")
  return (
    <ListRow
      icon={ACCESS_ICONS[grant.accessType]}
      tone={isCaller ? "primary" : "neutral"}
      title={label}
      value={value}
      valueColor={isCaller ? "primary" : "error"}
      subtitle={details.join("\n")}
      accessibilityLabel={[label, value, ...details].join(", ")}
      hasChevron={false}
      isDisabled={!isCaller && !bluetooth.isReady}
      onPress={isCaller ? undefined : () => onRevoke(grant)}
    />
  )
})
