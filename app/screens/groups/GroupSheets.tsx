import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { ActionSheet, type SheetAction } from "app/components/base/ActionSheet"
import { showToast } from "app/components/base/showToast"
import { NameSheet } from "app/components/forms/NameSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { GroupOutline, ShiftDirection } from "app/models/groups/GroupOutline"
import { type Group, MAX_GROUP_DEPTH } from "core/groups/group"

import { CreateGroupSheet } from "./CreateGroupSheet"
import { DeleteGroupSheet } from "./DeleteGroupSheet"
import { NestGroupSheet } from "./NestGroupSheet"

export type GroupSheetName = "menu" | "rename" | "addSubgroup" | "nest" | "delete"

interface GroupSheetsProps {
  group: Group
  outline: GroupOutline
  openSheet: GroupSheetName | null
  onChangeSheet: (sheet: GroupSheetName | null) => void
}

/** A group's menu and the sheets that its actions open. */
export const GroupSheets = observer(function GroupSheets({
  group,
  outline,
  openSheet,
  onChangeSheet,
}: GroupSheetsProps): ReactElement {
  const { groups } = useAppStores()
  const ancestorNames = groups.getPath(group.parentId).map(({ name }) => name)
  const isAtMaxDepth = ancestorNames.length + 1 >= MAX_GROUP_DEPTH

  function closeSheet(): void {
    onChangeSheet(null)
  }

  async function shiftGroup(direction: ShiftDirection): Promise<void> {
    if (await outline.shiftGroup(group, direction)) {
      showToast(translate(`groups.shifted.${direction}`, { name: group.name }))
    }
  }

  const shiftActions = (["up", "down"] as const)
    .filter((direction) => outline.canShiftGroup(group, direction))
    .map((direction): SheetAction => {
      const title = translate(`groups.shift.${direction}`)
      return { title, icon: `arrow-${direction}`, onPress: () => void shiftGroup(direction) }
    })

  const actions: SheetAction[] = [
    {
      title: translate("groups.rename"),
      icon: "pencil-simple",
      onPress: () => onChangeSheet("rename"),
    },
    {
      title: translate("groups.addSubgroup"),
      icon: "folder-plus",
      isDisabled: isAtMaxDepth,
      onPress: () => onChangeSheet("addSubgroup"),
    },
    {
      title: translate("groups.nest"),
      icon: "arrow-elbow-down-right",
      onPress: () => onChangeSheet("nest"),
    },
    ...shiftActions,
    {
      title: translate("groups.delete.action"),
      icon: "trash",
      isDestructive: true,
      onPress: () => onChangeSheet("delete"),
    },
  ]

  return (
    <>
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        overline={ancestorNames.join(" › ")}
        title={group.name}
        message={
          isAtMaxDepth ? translate("groups.atMaxDepth", { maxDepth: MAX_GROUP_DEPTH }) : undefined
        }
        actions={actions}
      />
      <NameSheet
        isOpen={openSheet === "rename"}
        onClose={closeSheet}
        title={translate("groups.renameTitle")}
        label={translate("groups.nameLabel")}
        initialName={group.name}
        onSave={(text) => groups.rename(group.id, text)}
      />
      <CreateGroupSheet isOpen={openSheet === "addSubgroup"} parent={group} onClose={closeSheet} />
      <NestGroupSheet isOpen={openSheet === "nest"} group={group} onClose={closeSheet} />
      <DeleteGroupSheet isOpen={openSheet === "delete"} group={group} onClose={closeSheet} />
    </>
  )
})
