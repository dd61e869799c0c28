import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Badge } from "app/components/base/Badge"
import { Card } from "app/components/base/Card"
import { IconTile } from "app/components/base/IconTile"
import { ProgressBar } from "app/components/base/ProgressBar"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { ShareState } from "app/models/sharing/IssuedShareStore"
import { hasAccessEnded, type IssuedShare } from "core/sharing/issuedShare"

import { formatShareStatus, formatShareTerms, STATUS_STYLES } from "./shareStatus"

interface ShareOverviewProps {
  share: IssuedShare
  state: ShareState
}

export function ShareOverview({ share, state }: ShareOverviewProps): ReactElement {
  const dateFormats = useDateFormats()
  const { icon, tone } = STATUS_STYLES[state.status]
  const statusText = formatShareStatus(state)
  const isPending = state.status === "revocation_pending"
  const lockCount = state.locks.length
  const endedCount = state.locks.filter(({ status }) => hasAccessEnded(status)).length
  useAnnouncement(statusText)
  return (
    <>
      <Stack align="center" gap="md" padding="sm">
        <IconTile icon={icon} tone={tone} shape="circle" size={80} />
        <Stack gap="xs">
          <Text role="heading" preset="title" align="center">
            {share.recipient ?? translate("sharing.issued.noRecipient")}
          </Text>
          <Text preset="callout" color="textSecondary" align="center">
            {formatShareTerms(share, state, dateFormats)}
          </Text>
        </Stack>
        {!isPending && <Badge label={statusText} tone={tone} />}
      </Stack>
      {isPending && (
        <Card isPadded>
          <Text preset="headline">{statusText}</Text>
          <ProgressBar label={statusText} progress={endedCount / lockCount} />
          <Text preset="caption" color="textSecondary">
            {translate("sharing.issued.pendingHelp", { count: lockCount - endedCount })}
          </Text>
        </Card>
      )}
    </>
  )
}
