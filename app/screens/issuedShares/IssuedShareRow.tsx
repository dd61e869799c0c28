import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import { formatShareTitle } from "app/models/sharing/shareTexts"
import { toneColors } from "app/theme/colors"
import type { IssuedShare } from "core/sharing/issuedShare"

import { formatShareStatus, STATUS_STYLES } from "./shareStatus"

interface IssuedShareRowProps {
  share: IssuedShare
  onPress: () => void
}

export const IssuedShareRow = observer(function IssuedShareRow({
  share,
  onPress,
}: IssuedShareRowProps): ReactElement {
  const state = useAppStores().issuedShares.getState(share)
  const { formatDateTime } = useDateFormats()
  const { icon, tone } = STATUS_STYLES[state.status]
  const expiry =
    share.expiresAt === null
      ? translate("sharing.noExpiry")
      : translate("sharing.issued.until", { endTime: formatDateTime(share.expiresAt) })
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={share.recipient ?? translate("sharing.issued.noRecipient")}
      subtitle={`${formatShareTitle(state.locks, share.groupName)} · ${expiry}`}
      value={formatShareStatus(state)}
      valueColor={toneColors[tone].foreground}
      onPress={onPress}
    />
  )
})
