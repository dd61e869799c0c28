import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { ActionSheet, type SheetAction } from "app/components/base/ActionSheet"
import { IconButton } from "app/components/base/IconButton"
import { MoveLocksSheet } from "app/components/groups/MoveLocksSheet"
import { RemoveLockSheet } from "app/components/locks/RemoveLockSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { LockModel } from "app/models/locks/LockModel"
import { useRootNavigation } from "app/navigators/routes"

export const LockMenu = observer(function LockMenu({ lock }: { lock: LockModel }): ReactElement {
  const { bluetooth } = useAppStores()
  const navigation = useRootNavigation()
  const [openSheet, setOpenSheet] = useState<"menu" | "move" | "remove" | null>(null)

  const moveAction: SheetAction = {
    icon: "folder",
    title: translate("status.moveToGroup"),
    onPress: () => setOpenSheet("move"),
  }
  const pinAction: SheetAction = {
    icon: "password",
    title: translate("lockDetail.access.enterPin"),
    subtitle: translate("lockDetail.menu.enterPinHint"),
    isDisabled: !bluetooth.isReady,
    onPress: () => navigation.navigate("RestoreAccess", { lockId: lock.id }),
  }
  const removeAction: SheetAction = {
    icon: "trash",
    title: translate("lockDetail.remove.action"),
    isDestructive: true,
    onPress: () => setOpenSheet("remove"),
  }

  function closeSheet(): void {
    setOpenSheet(null)
  }

  return (
    <>
      <IconButton
        icon="dots-three-bold"
        label={translate("lockDetail.menu.open")}
        onPress={() => setOpenSheet("menu")}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={lock.record.name}
        actions={lock.isShared ? [moveAction, pinAction, removeAction] : [moveAction, removeAction]}
      />
      <MoveLocksSheet locks={openSheet === "move" ? [lock] : []} onClose={closeSheet} />
      <RemoveLockSheet lock={lock} isOpen={openSheet === "remove"} onClose={closeSheet} />
    </>
  )
})
