import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

import { SelectionMark } from "app/components/base/SelectionMark"
import { Touchable } from "app/components/base/Touchable"
import { translate } from "app/i18n/translate"
import type { LockListStore } from "app/models/lockList/LockListStore"

interface GroupCheckboxProps {
  list: LockListStore
  groupId: string | null
  name: string
}

/** Selects the group's locks that match the search. */
export const GroupCheckbox = observer(function GroupCheckbox({
  list,
  groupId,
  name,
}: GroupCheckboxProps): ReactElement | null {
  const locks = list.getMatchingLocks(groupId)
  const isSelected = list.selection.includesAll(locks)
  return locks.length === 0 ? null : (
    <Touchable
      role="checkbox"
      aria-label={translate("locks.group.select", { name })}
      aria-checked={isSelected}
      onPress={() => list.selection.toggleLocks(locks)}
      style={styles.checkbox}
    >
      <SelectionMark role="checkbox" isSelected={isSelected} />
    </Touchable>
  )
})

const styles = StyleSheet.create({ checkbox: { alignItems: "center", justifyContent: "center" } })
