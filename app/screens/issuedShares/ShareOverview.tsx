import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Badge } from "app/components/base/Badge"
import { Card } from "app/components/base/Card"
import { ProgressBar } from "app/components/base/ProgressBar"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { ScreenIntro } from "app/components/layout/ScreenIntro"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { ShareState } from "app/models/sharing/IssuedShareStore"
import { hasAccessEnded, type IssuedShare } from "core/sharing/issuedShare"

import { formatRecipient, formatShareStatus, formatShareTerms, STATUS_STYLES } from "./shareStatus"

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
      <Stack align="center">
        <ScreenIntro
          icon={icon}
          tone={tone}
          title={formatRecipient(share)}
          message={formatShareTerms(share, state, dateFormats)}
        />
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
