import type { ReactElement } from "react"

import { translate } from "app/i18n/translate"

import { Button } from "./Button"
import { Card } from "./Card"
import type { IconName } from "./icons"
import { ListRow } from "./ListRow"
import { Sheet, type SheetProps } from "./Sheet"

export interface SheetAction {
  title: string
  icon: IconName
  onPress: () => void
  subtitle?: string
  isDestructive?: boolean
  isDisabled?: boolean
}

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[]
}

/** Pressing an action calls `onClose`, then the action's `onPress`. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Card>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheet.onClose()
              action.onPress()
            }}
          />
        ))}
      </Card>
      <Button preset="secondary" label={translate("common.cancel")} onPress={sheet.onClose} />
    </Sheet>
  )
}
