import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { ListSheet } from "app/components/base/ListSheet"
import { OptionRow } from "app/components/base/OptionRow"
import type { SheetProps } from "app/components/base/Sheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import { listGroupsDepthFirst } from "core/groups/groupTree"

interface GroupPickerSheetProps extends SheetProps {
  /** Null selects the first option. Undefined selects none. */
  selectedGroupId: string | null | undefined
  /** Does not close the sheet, so that it can show `errorMessage`. */
  onSelect: (groupId: string | null) => void
  /** The first option, which stands for no group. */
  noGroupLabel?: string
  errorMessage?: string
}

export const GroupPickerSheet = observer(function GroupPickerSheet({
  selectedGroupId,
  onSelect,
  noGroupLabel = translate("status.ungrouped"),
  errorMessage,
  ...sheet
}: GroupPickerSheetProps): ReactElement {
  const { groups } = useAppStores()
  const options = [
    { id: null, name: noGroupLabel, depth: 1 },
    ...listGroupsDepthFirst(groups.all).map(({ group, depth }) => ({ ...group, depth })),
  ]
  return (
    <ListSheet
      {...sheet}
      items={options}
      getKey={({ id }) => id ?? ""}
      header={errorMessage ? <Banner message={errorMessage} /> : undefined}
      renderItem={({ id, name, depth }) => (
        <OptionRow
          title={name}
          icon={id === null ? "minus-circle" : "folder"}
          indentLevel={depth - 1}
          isSelected={id === selectedGroupId}
          onPress={() => onSelect(id)}
        />
      )}
    />
  )
})
