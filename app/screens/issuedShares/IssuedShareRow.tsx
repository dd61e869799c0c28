import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Badge } from "app/components/base/Badge"
import { Icon } from "app/components/base/Icon"
import { IconTile } from "app/components/base/IconTile"
import { Row } from "app/components/base/Row"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { Touchable } from "app/components/base/Touchable"
import { useDateFormats } from "app/i18n/useDateFormats"
import { useAppStores } from "app/models/AppContext"
import type { IssuedShare } from "core/sharing/issuedShare"

import { formatRecipient, formatShareStatus, formatShareTerms, STATUS_STYLES } from "./shareStatus"

interface IssuedShareRowProps {
  share: IssuedShare
  onPress: () => void
}

export const IssuedShareRow = observer(function IssuedShareRow({
  share,
  onPress,
}: IssuedShareRowProps): ReactElement {
  const state = useAppStores().issuedShares.getState(share)
  const { icon, tone } = STATUS_STYLES[state.status]
  const recipient = formatRecipient(share)
  const terms = formatShareTerms(share, state, useDateFormats())
  const status = formatShareStatus(state)
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${recipient}, ${terms}, ${status}`}
      onPress={onPress}
    >
      <Row gap="md" paddingX="lg" paddingY="md">
        <IconTile icon={icon} tone={tone} />
        <Stack isFlexible gap="xs" align="flex-start">
          <Text preset="bodyStrong">{recipient}</Text>
          <Text preset="caption" color="textSecondary">
            {terms}
          </Text>
          <Badge label={status} tone={tone} />
        </Stack>
        <Icon name="caret-right" size={16} color="textSecondary" />
      </Row>
    </Touchable>
  )
})
