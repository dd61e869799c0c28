import type { ReactElement } from "react"

import { showToast } from "app/components/base/showToast"
import { NameSheet } from "app/components/forms/NameSheet"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"
import type { Group } from "core/groups/group"

interface CreateGroupSheetProps {
  isOpen: boolean
  /** Null creates a top-level group. */
  parent: Group | null
  onClose: () => void
}

export function CreateGroupSheet({ parent, ...sheet }: CreateGroupSheetProps): ReactElement {
  const { groups } = useAppStores()

  async function createGroup(text: string): Promise<void> {
    await groups.create(text, parent?.id ?? null)
    showToast(translate("groups.created", { name: text.trim() }))
  }

  return (
    <NameSheet
      {...sheet}
      overline={parent ? translate("groups.inGroup", { name: parent.name }) : undefined}
      title={translate(parent ? "groups.newSubgroup" : "groups.newGroup")}
      label={translate("groups.nameLabel")}
      placeholder={translate("groups.namePlaceholder")}
      initialName=""
      confirmLabel={translate("groups.create")}
      onSave={createGroup}
    />
  )
}
