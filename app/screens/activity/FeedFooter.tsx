import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Spinner } from "app/components/base/Spinner"
import { Stack } from "app/components/base/Stack"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"

export const FeedFooter = observer(function FeedFooter({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement | null {
  if (!feed.error && !feed.hasMore) {
    return null
  }
  return (
    <Stack paddingY="lg">
      {feed.error ? (
        <Banner
          title={translate("activity.loadFailed")}
          message={getErrorMessage(feed.error)}
          action={{ label: translate("common.retry"), onPress: () => feed.reload() }}
        />
      ) : (
        <Spinner label={translate("activity.loading")} />
      )}
    </Stack>
  )
})
