import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Badge } from "app/components/base/Badge"
import { Button } from "app/components/base/Button"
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
  const label = getGrantLabel(grant)
  const details = getGrantDetails(grant, list.findIssuer(grant), useDateFormats())
  return (
    <ListRow
      icon={ACCESS_ICONS[grant.accessType]}
      tone={grant.isCaller ? "primary" : "neutral"}
      title={label}
      subtitle={details.join("\n")}
      accessory={
        grant.isCaller ? (
          <Badge tone="primary" label={translate("admin.grants.thisPhone")} />
        ) : (
          <Button
            preset="plainDestructive"
            isCompact
            label={translate("admin.grants.revoke")}
            accessibilityLabel={translate("admin.grants.revokeLabel", { label })}
            isDisabled={!bluetooth.isReady}
            onPress={() => onRevoke(grant)}
          />
        )
      }
    />
  )
})
