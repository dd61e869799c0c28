import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { ListRow } from "app/components/base/ListRow"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

import { getGroupName } from "./groupLabels"
import { GroupPickerSheet } from "./GroupPickerSheet"

interface GroupChoiceRowProps {
  groupId: string | null
  onChange: (groupId: string | null) => void
}

/** A form's group field. */
export const GroupChoiceRow = observer(function GroupChoiceRow({
  groupId,
  onChange,
}: GroupChoiceRowProps): ReactElement {
  const { groups } = useAppStores()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="folder"
        title={translate("status.group")}
        value={getGroupName(groups, groupId)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <GroupPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={translate("status.chooseGroup")}
        selectedGroupId={groupId}
        onSelect={(selectedId) => {
          onChange(selectedId)
          setIsOpen(false)
        }}
      />
    </>
  )
})
