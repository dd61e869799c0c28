import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"

import { ConfirmationSheet } from "app/components/base/ConfirmationSheet"
import { translate } from "app/i18n/translate"

const BACK_ACTION_TYPES = ["GO_BACK", "POP"]

/** Asks before going back from a form with typed text. The form's own `replace` or `popTo` passes. */
export function DiscardGuard({ hasInput }: { hasInput: boolean }): ReactElement {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action)
    } else {
      navigation.dispatch(action)
    }
  })

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={translate("shell.discard.title")}
      confirmLabel={translate("shell.discard.confirm")}
      cancelLabel={translate("shell.discard.cancel")}
      isDestructive
      onConfirm={() => {
        if (blockedAction) {
          navigation.dispatch(blockedAction)
        }
      }}
    />
  )
}
