import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { Header } from "app/components/base/Header"
import { ListRow } from "app/components/base/ListRow"
import { Screen } from "app/components/base/Screen"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { SharesIllustration } from "app/components/illustrations/SharesIllustration"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { CreatedShare } from "app/models/sharing/ShareIssuer"
import { formatShareTitle, formatShareWarning } from "app/models/sharing/shareTexts"
import { useRootNavigation } from "app/navigators/routes"

import { ShareChannels } from "./ShareChannels"

interface ShareReadyProps {
  createdShare: CreatedShare
  /** How many locks the user deselected. */
  remainingLockCount: number
  onShareRemaining: () => void
}

export function ShareReady({
  createdShare,
  remainingLockCount,
  onShareRemaining,
}: ShareReadyProps): ReactElement {
  const navigation = useRootNavigation()
  const dateFormats = useDateFormats()
  const { locks, groupName, recipient, expiresAt } = createdShare.share
  const heading = recipient
    ? translate("sharing.ready.titleFor", { recipient })
    : translate("sharing.ready.title")
  useAnnouncement(heading)
  return (
    <Screen
      header={
        <Header
          title={formatShareTitle(locks, groupName)}
          action={
            <Button
              preset="plain"
              isCompact
              label={translate("common.done")}
              onPress={() => navigation.goBack()}
            />
          }
        />
      }
    >
      <SharesIllustration />
      <Stack gap="sm" padding="sm">
        <Text role="heading" preset="title" align="center">
          {heading}
        </Text>
        <Text preset="callout" color="textSecondary" align="center">
          {formatShareWarning(locks.length, expiresAt, dateFormats)}
        </Text>
      </Stack>
      <ShareChannels createdShare={createdShare} />
      <Card>
        {remainingLockCount > 0 && (
          <ListRow
            icon="share-network"
            title={translate("sharing.ready.shareRemaining", { count: remainingLockCount })}
            onPress={onShareRemaining}
          />
        )}
        <ListRow
          icon="users"
          title={translate("sharing.issued.title")}
          onPress={() => navigation.navigate("IssuedShares")}
        />
      </Card>
    </Screen>
  )
}
