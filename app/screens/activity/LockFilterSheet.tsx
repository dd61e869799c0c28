import { type ReactElement, useMemo, useState } from "react"

import { ListSheet } from "app/components/base/ListSheet"
import { OptionRow } from "app/components/base/OptionRow"
import { SearchField } from "app/components/base/SearchField"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { AppStores } from "app/models/AppStores"
import { getSearchKey } from "core/utils/textKeys"

interface LockOption {
  lockId: string | null
  title: string
  subtitle?: string
  searchKey: string
}

interface LockFilterSheetProps {
  isOpen: boolean
  onClose: () => void
  selectedLockId: string | null
  onSelect: (lockId: string | null) => void
}

export function LockFilterSheet({
  isOpen,
  onClose,
  selectedLockId,
  onSelect,
}: LockFilterSheetProps): ReactElement {
  const stores = useAppStores()
  const [query, setQuery] = useState("")
  const options = useMemo(() => (isOpen ? createOptions(stores) : []), [isOpen, stores])
  if (!isOpen && query !== "") setQuery("")

  const terms = getSearchKey(query).split(/\s+/)
  return (
    <ListSheet
      isOpen={isOpen}
      onClose={onClose}
      title={translate("activity.lockFilter.title")}
      header={<LockSearchField onChangeText={setQuery} />}
      items={options.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)))}
      getKey={({ lockId }) => lockId ?? ""}
      renderItem={({ lockId, title, subtitle }) => (
        <OptionRow
          title={title}
          subtitle={subtitle}
          isSelected={lockId === selectedLockId}
          onPress={() => onSelect(lockId)}
        />
      )}
      emptyContent={
        <Stack padding="xl">
          <Text preset="callout" color="textSecondary" align="center">
            {translate("activity.lockFilter.noMatch")}
          </Text>
        </Stack>
      }
    />
  )
}

/** Holds its own text: a value passed through the portal arrives a render late and moves the caret. */
function LockSearchField({ onChangeText }: { onChangeText: (text: string) => void }): ReactElement {
  const [text, setText] = useState("")
  return (
    <SearchField
      label={translate("activity.lockFilter.search")}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText)
        onChangeText(nextText)
      }}
    />
  )
}

function createOptions({ locks, groups }: AppStores): LockOption[] {
  const lockOptions = locks.sortedByName.map(({ id, record: { name, groupId, serial } }) => {
    const groupPath = groups
      .getPath(groupId)
      .map((group) => group.name)
      .join(" / ")
    return {
      lockId: id,
      title: name,
      subtitle: groupPath || translate("status.ungrouped"),
      searchKey: getSearchKey(`${name} ${groupPath} DLC-${serial}`),
    }
  })
  return [
    { lockId: null, title: translate("activity.lockFilter.all"), searchKey: "" },
    ...lockOptions,
  ]
}
