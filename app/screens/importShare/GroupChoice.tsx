import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Card } from "app/components/base/Card"
import { ToggleRow } from "app/components/base/ToggleRow"
import { GroupChoiceRow } from "app/components/groups/GroupChoiceRow"
import { translate } from "app/i18n/translate"
import type { ImportDraft } from "app/models/sharing/ImportDraft"

export const GroupChoice = observer(function GroupChoice({
  draft,
}: {
  draft: ImportDraft
}): ReactElement {
  return (
    <Card>
      {draft.newGroupName !== null && (
        <ToggleRow
          icon="folder-plus"
          title={translate("sharing.import.createGroup")}
          subtitle={draft.newGroupName}
          isOn={draft.shouldCreateGroup}
          onChange={(shouldCreateGroup) => draft.setFields({ shouldCreateGroup })}
        />
      )}
      {!draft.shouldCreateGroup && (
        <GroupChoiceRow
          groupId={draft.groupId}
          onChange={(groupId) => draft.setFields({ groupId })}
        />
      )}
    </Card>
  )
})
