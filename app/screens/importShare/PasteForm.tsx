import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"
import { Keyboard } from "react-native"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Header } from "app/components/base/Header"
import { IconTile } from "app/components/base/IconTile"
import { Screen } from "app/components/base/Screen"
import { Stack } from "app/components/base/Stack"
import { Text } from "app/components/base/Text"
import { TextField } from "app/components/base/TextField"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppServices } from "app/models/AppContext"
import type { ImportFlow } from "app/models/sharing/ImportFlow"
import { useRootNavigation } from "app/navigators/routes"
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
  const navigation = useRootNavigation()
  const { clipboard } = useAppServices()
  const paste = useAsyncAction()
  const hasText = flow.text.trim() !== ""

  function submitText(): void {
    // On a small phone, the keyboard would hide the error below the field.
    Keyboard.dismiss()
    flow.submitText()
  }

  return (
    <Screen
      header={
        <Header title={translate("sharing.import.pasteTitle")} onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          label={translate("sharing.import.continue")}
          isDisabled={!hasText}
          onPress={submitText}
        />
      }
    >
      <Stack align="center" gap="md" paddingX="lg">
        <IconTile icon="link" tone="primary" shape="circle" size={64} />
        <Text preset="callout" color="textSecondary" align="center">
          {translate("sharing.import.pasteMessage")}
        </Text>
      </Stack>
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
    </Screen>
  )
})
