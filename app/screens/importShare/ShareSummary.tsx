import type { ReactElement } from "react"

import { useAnnouncement } from "app/components/base/announcements"
import { Card } from "app/components/base/Card"
import { IconTile } from "app/components/base/IconTile"
import { ListRow } from "app/components/base/ListRow"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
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
      <Stack align="center" gap="md" padding="sm">
        <IconTile icon="key-fill" tone="primary" shape="circle" size={80} />
        <Stack gap="xs">
          <Text role="heading" preset="title" align="center">
            {title}
          </Text>
          <Text preset="callout" color="textSecondary" align="center">
            {sharedBy}
          </Text>
        </Stack>
      </Stack>
      <Card>
        <ListRow
          icon="user"
          title={translate("sharing.import.access")}
          value={translate("sharing.import.userAccess")}
        />
        <ListRow
          icon="clock"
          title={translate("sharing.import.ends")}
          value={expiresAt === null ? translate("sharing.noExpiry") : formatDateTime(expiresAt)}
        />
      </Card>
    </>
  )
}
