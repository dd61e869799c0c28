import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { Sheet, type SheetProps } from "app/components/base/Sheet"
import { TextField } from "app/components/base/TextField"
import { translate } from "app/i18n/translate"
import { useAsyncAction } from "app/utils/useAsyncAction"

interface NameFormProps {
  label: string
  initialName: string
  placeholder?: string
  confirmLabel?: string
  /** Validates and stores the text as typed. The sheet closes if it resolves. */
  onSave: (text: string) => Promise<unknown>
  onClose: () => void
}

/** A sheet with one text field, for naming a lock, a group or this phone. */
export function NameSheet({
  label,
  initialName,
  placeholder,
  confirmLabel,
  onSave,
  ...sheet
}: SheetProps & NameFormProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <NameForm
        {...{ label, initialName, placeholder, confirmLabel, onSave }}
        onClose={sheet.onClose}
      />
    </Sheet>
  )
}

/** Mounted anew each time the sheet opens, so that it starts from `initialName`. */
function NameForm({
  label,
  initialName,
  placeholder,
  confirmLabel = translate("common.save"),
  onSave,
  onClose,
}: NameFormProps): ReactElement {
  const [text, setText] = useState(initialName)
  const { run, isPending, errorMessage, clearError } = useAsyncAction()

  function saveName(): void {
    run(async () => {
      await onSave(text)
      onClose()
    })
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        error={errorMessage}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(newText) => {
          setText(newText)
          clearError()
        }}
        onSubmitEditing={saveName}
      />
      <Button label={confirmLabel} isLoading={isPending} onPress={saveName} />
    </>
  )
}
