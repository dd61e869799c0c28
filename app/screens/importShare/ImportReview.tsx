import { observer } from "mobx-react-lite"
import type { ReactElement } from "react"

import { Banner } from "app/components/base/Banner"
import { Button } from "app/components/base/Button"
import { Card } from "app/components/base/Card"
import { ListRow } from "app/components/base/ListRow"
import { Section } from "app/components/base/Section"
import { showToast } from "app/components/base/showToast"
import { PushedScreen } from "app/components/layout/PushedScreen"
import { translate } from "app/i18n/translate"
import type { ImportDraft } from "app/models/sharing/ImportDraft"
import { useRootNavigation } from "app/navigators/routes"
import { useAsyncAction } from "app/utils/useAsyncAction"

import { GroupChoice } from "./GroupChoice"
import { PresentLocks } from "./PresentLocks"
import { ShareSummary } from "./ShareSummary"

export const ImportReview = observer(function ImportReview({
  draft,
}: {
  draft: ImportDraft
}): ReactElement {
  const navigation = useRootNavigation()
  const submission = useAsyncAction()
  const { payloads, newPayloads, outcome } = draft

  async function importShare(): Promise<void> {
    const [firstLock, ...otherLocks] = await draft.importShare()
    if (outcome !== "keep") {
      showToast(translate(`sharing.import.success.${outcome}`, { count: newPayloads.length }))
    }
    navigation.popTo("Tabs", { screen: "Locks" })
    if (firstLock && otherLocks.length === 0) {
      navigation.navigate("LockDetail", { lockId: firstLock.id })
    }
  }

  return (
    <PushedScreen
      title={translate("sharing.import.title", { count: payloads.length })}
      footer={
        <>
          {submission.errorMessage ? (
            <Banner message={submission.errorMessage} onDismiss={submission.clearError} />
          ) : null}
          <Button
            label={translate(`sharing.import.submit.${outcome}`)}
            isLoading={submission.isPending}
            onPress={() => submission.run(importShare)}
          />
        </>
      }
    >
      <ShareSummary draft={draft} />
      {newPayloads.length > 0 && <GroupChoice draft={draft} />}
      {draft.presentLocks.length > 0 && <PresentLocks draft={draft} />}
      {payloads.length > 1 && newPayloads.length > 0 && (
        <Section title={translate("sharing.import.newLocks", { count: newPayloads.length })}>
          <Card>
            {newPayloads.map(({ serial, name }) => (
              <ListRow key={serial} icon="lock-key" title={name} />
            ))}
          </Card>
        </Section>
      )}
    </PushedScreen>
  )
})
