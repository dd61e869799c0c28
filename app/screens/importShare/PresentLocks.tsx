import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { Section } from "app/components/base/Section"
import { ToggleRow } from "app/components/base/ToggleRow"
import { translate } from "app/i18n/translate"
import type { ImportDraft } from "app/models/sharing/ImportDraft"

export const PresentLocks = observer(function PresentLocks({
  draft,
}: {
  draft: ImportDraft
}): ReactElement {
  return (
    <Section
      title={translate("sharing.import.presentLocks")}
      footnote={translate("sharing.import.presentFootnote")}
    >
      <Card>
        {draft.presentLocks.map((presentLock) => {
          const isUpdated = draft.locksToUpdate.includes(presentLock)
          const { currentAccess } = presentLock
          const accessKey = currentAccess === "pin" && isUpdated ? "pinReplaced" : currentAccess
          return (
            <ToggleRow
              key={presentLock.lock.id}
              title={translate("sharing.import.updateLock", { name: presentLock.lock.record.name })}
              subtitle={translate(`sharing.import.currentAccess.${accessKey}`)}
              isOn={isUpdated}
              onChange={() => draft.toggleUpdate(presentLock)}
            />
          )
        })}
      </Card>
      {draft.replacesPinAccess && (
        <Banner tone="unlocked" message={translate("sharing.import.pinAccessWarning")} />
      )}
    </Section>
  )
})
