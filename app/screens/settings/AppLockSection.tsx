import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Banner } from "app/components/base/Banner"
import { Card } from "app/components/base/Card"
import { Section } from "app/components/base/Section"
import { ToggleRow } from "app/components/base/ToggleRow"
import { getErrorMessage } from "app/i18n/getErrorMessage"
import { translate } from "app/i18n/translate"
import { useAppStores } from "app/models/AppContext"

export const AppLockSection = observer(function AppLockSection(): ReactElement {
  const { appLock } = useAppStores()
  const [problem, setProblem] = useState<{ title?: string; message: string } | null>(null)
  const { isAvailable } = appLock

  // Not `useAsyncAction`: a prompt that never settles would block every later attempt.
  async function setEnabled(isEnabled: boolean): Promise<void> {
    setProblem(null)
    try {
      const result = await appLock.setEnabled(isEnabled)
      if (result === "failed" || result === "locked_out") {
        setProblem({
          title: translate(`appLock.failure.${result}.title`),
          message: translate(`appLock.failure.${result}.message`),
        })
      }
    } catch (error) {
      setProblem({ message: getErrorMessage(error) })
    }
  }

  return (
    <Section
      title={translate("settings.appLock.section")}
      footnote={translate(`settings.appLock.${isAvailable ? "footnote" : "unavailableFootnote"}`)}
    >
      <Card>
        <ToggleRow
          icon="fingerprint"
          title={translate("settings.appLock.title")}
          subtitle={translate(`settings.appLock.${isAvailable ? "subtitle" : "unavailable"}`)}
          isOn={appLock.isEnabled}
          isDisabled={!isAvailable}
          onChange={(isEnabled) => void setEnabled(isEnabled)}
        />
      </Card>
      {problem && <Banner {...problem} onDismiss={() => setProblem(null)} />}
    </Section>
  )
})
