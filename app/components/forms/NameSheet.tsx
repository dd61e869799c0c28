import { type ReactElement, useState } from "react"

import { Button } from "app/components/base/Button"
import { Row } from "app/components/base/Row"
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

/** A sheet with one text field. Once edited, only its buttons close it, so no typing is lost. */
export function NameSheet({
  label,
  initialName,
  placeholder,
  confirmLabel,
  onSave,
  ...sheet
}: SheetProps & NameFormProps): ReactElement {
  const [isEdited, setIsEdited] = useState(false)
  if (isEdited && !sheet.isOpen) setIsEdited(false)
  return (
    <Sheet {...sheet} isDismissible={!isEdited}>
      <NameForm
        {...{ label, initialName, placeholder, confirmLabel, onSave }}
        onEdit={() => setIsEdited(true)}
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
  onEdit,
  onClose,
}: NameFormProps & { onEdit: () => void }): ReactElement {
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
          onEdit()
        }}
        onSubmitEditing={saveName}
      />
      <Row canWrap>
        <Button
          isFlexible
          preset="secondary"
          label={translate("common.cancel")}
          onPress={onClose}
        />
        <Button isFlexible label={confirmLabel} isLoading={isPending} onPress={saveName} />
      </Row>
    </>
  )
}
