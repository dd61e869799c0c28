import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { ScreenIntro } from "app/components/layout/ScreenIntro"
import { translate } from "app/i18n/translate"
import { useDateFormats } from "app/i18n/useDateFormats"
import type { ImportDraft } from "app/models/sharing/ImportDraft"
import { formatShareTitle } from "app/models/sharing/shareTexts"

export function ShareSummary({ draft }: { draft: ImportDraft }): ReactElement {
  const { formatDateTime } = useDateFormats()
  const { sharer, expiresAt, groupName } = draft.terms
  const title = formatShareTitle(draft.payloads, groupName)
  const sharedBy = translate("sharing.import.sharedBy", { sharer })
  useAnnouncement(`${title}. ${sharedBy}`)
  return (
    <>
      <ScreenIntro icon="key-fill" title={title} message={sharedBy} />
      <Card>
        <ListRow
          icon="user"
          title={translate("sharing.import.access")}
          value={translate("sharing.import.userAccess")}
        />
        <ListRow
          icon="clock"
          title={translate("sharing.import.ends")}
          value={expiresAt === null ? translate("sharing.never") : formatDateTime(expiresAt)}
        />
      </Card>
    </>
  )
}
