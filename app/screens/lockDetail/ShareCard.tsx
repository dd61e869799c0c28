import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { LockModel } from "app/models/locks/LockModel"

/** When the access to a shared lock ends. Renders nothing if it ended before its expiry. */
export const ShareCard = observer(function ShareCard({
  lock,
}: {
  lock: LockModel
}): ReactElement | null {
  const { formatDateTime } = useDateFormats()
  const { shareExpiresAt } = lock.record
  const isExpired = lock.accessProblem === "share_expired"
  if (lock.accessProblem && !isExpired) {
    return null
  }
  const subtitle =
    shareExpiresAt === null
      ? translate("lockDetail.share.noEnd")
      : translate(isExpired ? "lockDetail.share.endedAt" : "lockDetail.share.endsAt", {
          time: formatDateTime(shareExpiresAt),
        })
  return (
    <Card>
      <ListRow icon="hourglass" title={translate("lockDetail.share.title")} subtitle={subtitle} />
    </Card>
  )
})
