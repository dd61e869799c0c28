import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { Keyboard } from "react-native"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { TextField } from "app/components/base/TextField"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppServices } from "app/models/AppContext"
import type { ImportFlow } from "app/models/sharing/ImportFlow"
import { useAsyncAction } from "app/utils/useAsyncAction"

interface PasteFormProps {
  flow: ImportFlow
  /** Why the last submitted text was refused, or null. */
  error: unknown
}

export const PasteForm = observer(function PasteForm({
  flow,
  error,
}: PasteFormProps): ReactElement {
  const { clipboard } = useAppServices()
  const paste = useAsyncAction()
  const hasText = flow.text.trim() !== ""

  function submitText(): void {
    // On a small phone, the keyboard would hide the error below the field.
    Keyboard.dismiss()
    flow.submitText()
  }

  return (
    <PushedScreen
      title={translate("sharing.import.pasteTitle")}
      footer={
        <Button
          label={translate("sharing.import.continue")}
          isDisabled={!hasText}
          onPress={submitText}
        />
      }
    >
      <Banner
        tone="neutral"
        icon="link"
        title={translate("sharing.import.pasteHeading")}
        message={translate("sharing.import.pasteMessage")}
      />
      {paste.errorMessage ? (
        <Banner message={paste.errorMessage} onDismiss={paste.clearError} />
      ) : null}
      <Button
        preset={hasText ? "secondary" : "primary"}
        icon="clipboard-text"
        label={translate("sharing.import.paste")}
        onPress={() => paste.run(async () => flow.submitClipboardText(await clipboard.getText()))}
      />
      <TextField
        label={translate("sharing.import.messageLabel")}
        placeholder={translate("sharing.import.messagePlaceholder")}
        error={error === null ? null : getErrorMessage(error)}
        value={flow.text}
        onChangeText={(text) => flow.setText(text)}
        multiline
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <DiscardGuard hasInput={hasText} />
    </PushedScreen>
  )
})
