import noop from "lodash/noop"
import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { IconButton } from "app/components/base/IconButton"
import { OptionRow } from "app/components/base/OptionRow"
import { Section } from "app/components/base/Section"
import { TextField } from "app/components/base/TextField"
import { DiscardGuard } from "app/components/forms/DiscardGuard"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import type { ShareDraft } from "app/models/sharing/ShareDraft"
import { useRootNavigation } from "app/navigators/routes"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { ExpirySection } from "./ExpirySection"
import { LockSelection } from "./LockSelection"

export const ShareForm = observer(function ShareForm({
  draft,
}: {
  draft: ShareDraft
}): ReactElement {
  const navigation = useRootNavigation()
  const creation = useAsyncAction()
  return (
    <PushedScreen
      title={translate("sharing.form.title", { count: draft.shareableLocks.length })}
      headerAction={
        <IconButton
          icon="users"
          label={translate("sharing.issued.title")}
          onPress={() => navigation.navigate("IssuedShares")}
        />
      }
      footer={
        <>
          {creation.errorMessage ? (
            <Banner message={creation.errorMessage} onDismiss={creation.clearError} />
          ) : null}
          <Button
            label={translate("sharing.form.create")}
            isDisabled={!draft.isValid}
            isLoading={creation.isPending}
            onPress={() => creation.run(() => draft.createShare())}
          />
        </>
      }
    >
      <LockSelection draft={draft} />
      <TextField
        label={translate("sharing.form.recipient")}
        placeholder={translate("sharing.form.recipientPlaceholder")}
        hint={translate("sharing.form.recipientHint")}
        error={draft.recipientError}
        value={draft.recipient}
        onChangeText={(recipient) => draft.setFields({ recipient })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ExpirySection draft={draft} />
      <Section title={translate("sharing.form.level")}>
        <Card>
          <OptionRow
            icon="user"
            title={translate("sharing.form.userLevel")}
            isSelected
            onPress={noop}
          />
        </Card>
      </Section>
      <TextField
        label={translate("sharing.form.sharer")}
        hint={translate("sharing.form.sharerHint")}
        error={draft.sharerError}
        value={draft.sharer}
        onChangeText={(sharer) => draft.setFields({ sharer })}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <DiscardGuard hasInput={draft.hasTypedText} />
    </PushedScreen>
  )
})
