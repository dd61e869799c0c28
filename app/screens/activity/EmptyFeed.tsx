import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Button } from "app/components/base/Button"
import { EmptyState } from "app/components/base/EmptyState"
import { Spinner } from "app/components/base/Spinner"
import { Stack } from "app/components/base/Stack"
import { ErrorIllustration } from "app/components/illustrations/ErrorIllustration"
import { NoActivityIllustration } from "app/components/illustrations/NoActivityIllustration"
import { NoMatchIllustration } from "app/components/illustrations/NoMatchIllustration"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import type { ActivityFeed } from "app/models/activity/ActivityFeed"

/** Says why `feed` has no events to show. */
export const EmptyFeed = observer(function EmptyFeed({
  feed,
}: {
  feed: ActivityFeed
}): ReactElement {
  if (feed.error) {
    return (
      <EmptyState
        illustration={<ErrorIllustration />}
        title={translate("activity.loadFailed")}
        message={getErrorMessage(feed.error)}
      >
        <Button label={translate("common.retry")} onPress={() => feed.reload()} />
      </EmptyState>
    )
  }
  if (feed.hasMore) {
    return (
      <Stack isFlexible justify="center">
        <Spinner size="large" label={translate("activity.loading")} />
      </Stack>
    )
  }
  switch (feed.emptyReason) {
    case "unreadable":
      return (
        <EmptyState
          illustration={<ErrorIllustration />}
          title={translate("activity.unreadable.title")}
          message={translate("activity.unreadable.message")}
        />
      )
    case "no_match":
      return (
        <EmptyState
          illustration={<NoMatchIllustration />}
          title={translate("activity.noMatch.title")}
          message={translate("activity.noMatch.message")}
        >
          <Button
            preset="secondary"
            label={translate("activity.noMatch.clear")}
            onPress={() => feed.setDateFilter("any")}
          />
        </EmptyState>
      )
    case "no_activity":
      return (
        <EmptyState
          illustration={<NoActivityIllustration />}
          title={translate("activity.empty.title")}
          message={translate("activity.empty.message")}
        />
      )
  }
})
