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
  const label = getGrantLabel(grant)
  const details = getGrantDetails(grant, list.findIssuer(grant), useDateFormats())
  const content = {
    icon: ACCESS_ICONS[grant.accessType],
    title: label,
    subtitle: details.join("\n"),
  }
  if (grant.isCaller) {
    const value = translate("admin.grants.thisPhone")
    return <ListRow {...content} tone="primary" value={value} valueColor="primary" />
  }
  return (
    <ListRow
      {...content}
      tone="neutral"
      value={translate("admin.grants.revoke")}
      valueColor="error"
      accessibilityLabel={[translate("admin.grants.revokeLabel", { label }), ...details].join(", ")}
      hasChevron={false}
      isDisabled={!bluetooth.isReady}
      onPress={() => onRevoke(grant)}
    />
  )
})
